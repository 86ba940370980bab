import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export interface ZipWriter {
  addJson(name: string, value: unknown): Promise<void>;
  /** Stores `content` uncompressed, which suits photos and recordings. */
  addFile(name: string, content: Uint8Array): Promise<void>;
  /** Writes the central directory. */
  close(): Promise<void>;
}

/** Streams a ZIP file to `appendBytes`, with one entry in memory at a time. */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => Promise<void>): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await appendBytes(chunk);
  }

  function addEntry(entry: ZipDeflate | ZipPassThrough, content: Uint8Array): Promise<void> {
    zip.add(entry);
    entry.push(content, true);
    return flushChunks();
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
