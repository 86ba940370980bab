import type { PickedDocument } from '@/services/device/types';

import { ArchiveError } from '../ArchiveError';

export type ZipSource = Pick<PickedDocument, 'sizeBytes' | 'readBytes'>;

/** The limit on one entry and on the central directory, each of which is read into memory. */
export const MAX_BUFFER_BYTES = 64 * 1024 * 1024;

/** Reads exactly `length` bytes. */
export async function readRange(
  source: ZipSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (length > MAX_BUFFER_BYTES || offset + length > source.sizeBytes) {
    throw new ArchiveError('damaged', `Cannot read ${length} bytes at offset ${offset}`);
  }
  return source.readBytes(offset, length);
}

/** Decodes a little-endian unsigned integer. */
export function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  if (offset < 0 || offset + byteCount > bytes.length) {
    throw new ArchiveError('damaged', `Record of ${bytes.length} bytes has no offset ${offset}`);
  }
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}
