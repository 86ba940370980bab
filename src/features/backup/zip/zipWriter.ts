import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

/** Output is collected up to this size, because each append opens and closes the file. */
const FLUSH_THRESHOLD_BYTES = 2 * 1024 * 1024;

export interface ZipWriter {
  addJson(name: string, value: unknown): Promise<void>;
  /** Stores `content` uncompressed, which suits photos and recordings. */
  addFile(name: string, content: Uint8Array): Promise<void>;
  /** Writes the central directory. */
  close(): Promise<void>;
}

/** Streams a ZIP file to `appendBytes`. */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => Promise<void>): ZipWriter {
  const pendingChunks: { offset: number; bytes: Uint8Array }[] = [];
  let pendingByteCount = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pendingChunks.push({ offset: pendingByteCount, bytes });
    pendingByteCount += bytes.length;
  });

  function flushChunks(): Promise<void> {
    const buffer = new Uint8Array(pendingByteCount);
    for (const { offset, bytes } of pendingChunks.splice(0)) buffer.set(bytes, offset);
    pendingByteCount = 0;
    return appendBytes(buffer);
  }

  async function addEntry(entry: ZipDeflate | ZipPassThrough, content: Uint8Array): Promise<void> {
    zip.add(entry);
    entry.push(content, true);
    if (pendingByteCount >= FLUSH_THRESHOLD_BYTES) await flushChunks();
  }

  return {
    addJson: (name, value) =>
      addEntry(new ZipDeflate(name, { level: 1 }), strToU8(JSON.stringify(value))),
    addFile: (name, content) => addEntry(new ZipPassThrough(name), content),
    close() {
      zip.end();
      return flushChunks();
    },
  };
}
