/** Returns what the document picker gives for a file with `content`, which is text or bytes. */
export function createPickedDocument(content, fields = {}) {
  const bytes = Buffer.from(content);
  return {
    name: 'glucose.csv',
    sizeBytes: bytes.length,
    readText: jest.fn(async () => bytes.toString()),
    readBytes: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
    deleteCopy: jest.fn(),
    ...fields,
  };
}
