import { inflateSync, ZipPassThrough } from 'fflate';

import { ArchiveError } from '../ArchiveError';
import { listZipEntries, readEntryData, type ZipEntry } from './zipEntries';
import { MAX_BUFFER_BYTES, type ZipSource } from './zipSource';

export interface ZipReader {
  entryNames: string[];
  /** Rejects with `ArchiveError` if the entry is missing or fails its CRC check. */
  readEntry(name: string): Promise<Uint8Array>;
}

/** fflate exposes its CRC-32 only as a property of a finished ZIP entry. */
function computeCrc(content: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(content, true);
  return entry.crc >>> 0;
}

function inflateEntry({ name, size }: ZipEntry, data: Uint8Array): Uint8Array {
  if (size > MAX_BUFFER_BYTES) {
    throw new ArchiveError('damaged', `Entry ${name} exceeds ${MAX_BUFFER_BYTES} bytes`);
  }
  try {
    return inflateSync(data, { out: new Uint8Array(size) });
  } catch (cause) {
    throw new ArchiveError('damaged', `Entry ${name} is not valid DEFLATE data`, { cause });
  }
}

/**
 * Opens a ZIP file for random access through its central directory.
 *
 * fflate's own readers do not fit. `unzipSync` needs the whole file in memory. `Unzip` checks no
 * CRC, and ends a streamed entry at the first ZIP signature, which a photo can contain by chance.
 */
export async function openZipReader(source: ZipSource): Promise<ZipReader> {
  const entries = await listZipEntries(source);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  return {
    entryNames: [...entriesByName.keys()],
    async readEntry(name) {
      const entry = entriesByName.get(name);
      if (!entry) throw new ArchiveError('damaged', `Entry ${name} is missing`);
      const data = await readEntryData(source, entry);
      const content = entry.isCompressed ? inflateEntry(entry, data) : data;
      if (computeCrc(content) !== entry.crc) {
        throw new ArchiveError('damaged', `Entry ${name} does not match its CRC-32`);
      }
      return content;
    },
  };
}
