import fc from 'fast-check';
import { Zip, zipSync } from 'fflate';

import { openZipReader } from './zipReader';
import { createZipWriter } from './zipWriter';

const CONTENT = Uint8Array.of(1, 2, 3);

function openBytes(bytes) {
  return openZipReader({
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
  });
}

async function writeZip(contents) {
  const chunks = [];
  const writer = createZipWriter(async (chunk) => void chunks.push(chunk));
  for (const [index, content] of contents.entries()) await writer.addFile(`${index}`, content);
  await writer.close();
  return Buffer.concat(chunks);
}

it('reads back any content that the writer stored', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.uint8Array(), { minLength: 1 }), async (contents) => {
      const reader = await openBytes(await writeZip(contents));

      expect(await Promise.all(reader.entryNames.map(reader.readEntry))).toEqual(contents);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it.each([
  ['local header', [3, 4]],
  ['data descriptor', [7, 8]],
  ['central header', [1, 2]],
  ['end record', [5, 6]],
])('reads a photo that contains the signature of a %s', async (_name, signatureEnd) => {
  const photo = new Uint8Array(200);
  photo.set([0x50, 0x4b, ...signatureEnd], 100);

  const reader = await openBytes(await writeZip([photo]));

  expect(await reader.readEntry('0')).toEqual(photo);
});

it('reads an entry that starts beyond 4 GiB', async () => {
  // The file is a list of chunks, in which one padding buffer appears many times.
  const padding = new Uint8Array(2 ** 24);
  const chunks = [];
  let sizeBytes = 0;
  const zip = new Zip((_error, bytes) => {
    chunks.push({ start: sizeBytes, bytes });
    sizeBytes += bytes.length;
  });
  function addEntry(filename, bytes, crc) {
    const entry = { filename, size: bytes.length, crc, compression: 0 };
    zip.add(entry);
    entry.ondata(null, bytes, true);
  }
  for (let index = 0; index < 257; index += 1) addEntry(`${index}`, padding, 0);
  addEntry('last', CONTENT, 0x55bc801d);
  zip.end();
  function getByte(offset) {
    const { start, bytes } = chunks.findLast((chunk) => chunk.start <= offset);
    return bytes[offset - start];
  }

  const reader = await openZipReader({
    sizeBytes,
    readBytes: async (offset, length) =>
      Uint8Array.from({ length }, (_value, index) => getByte(offset + index)),
  });

  expect(await reader.readEntry('last')).toEqual(CONTENT);
});

it('refuses an entry that declares more than 64 MiB', async () => {
  const bytes = Buffer.from(zipSync({ entry: CONTENT }));
  const sizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(2 ** 31, sizeOffset);

  const reader = await openBytes(bytes);

  await expect(reader.readEntry('entry')).rejects.toThrow('exceeds 67108864 bytes');
});
