/** The field offsets in this file are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3. */
import { strFromU8 } from 'fflate';

import { ArchiveError } from '../ArchiveError';
import { readInteger, readRange, type ZipSource } from './zipSource';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

/** Returns the end record's offset in `tail`, or -1. Only a comment can follow that record. */
function findEndRecord(tail: Uint8Array): number {
  for (let offset = tail.length - END_RECORD.size; offset >= 0; offset -= 1) {
    if (readInteger(tail, offset, 4) === END_RECORD.signature) return offset;
  }
  return -1;
}

async function readDirectoryBytes(source: ZipSource): Promise<Uint8Array> {
  const maxTailLength = ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_LENGTH;
  const tailLength = Math.min(source.sizeBytes, maxTailLength);
  const tail = await readRange(source, source.sizeBytes - tailLength, tailLength);
  const endOffset = findEndRecord(tail);
  if (endOffset < 0) throw new ArchiveError('damaged', 'ZIP file has no end record');

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (readInteger(tail, locatorOffset, 4) !== ZIP64_LOCATOR.signature) {
    const record = tail.subarray(endOffset);
    return readRange(source, readInteger(record, 16, 4), readInteger(record, 12, 4));
  }
  const recordOffset = readInteger(tail, locatorOffset + 8, 8);
  const record = await readRange(source, recordOffset, ZIP64_END_RECORD_SIZE);
  return readRange(source, readInteger(record, 48, 8), readInteger(record, 40, 8));
}

/** Reads one 64-bit value from the ZIP64 field among an entry's `extraFields`. */
function readZip64Value(extraFields: Uint8Array, valueIndex: number): number {
  let offset = 0;
  while (readInteger(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readInteger(extraFields, offset + 2, 2);
  }
  return readInteger(extraFields, offset + 4 + 8 * valueIndex, 8);
}

function parseCentralHeader(header: Uint8Array): { entry: ZipEntry; headerSize: number } {
  if (readInteger(header, 0, 4) !== CENTRAL_HEADER.signature) {
    throw new ArchiveError('damaged', 'Central directory header has an invalid signature');
  }
  const nameEnd = CENTRAL_HEADER.size + readInteger(header, 28, 2);
  const extraFieldsEnd = nameEnd + readInteger(header, 30, 2);
  const entry: ZipEntry = {
    name: strFromU8(header.subarray(CENTRAL_HEADER.size, nameEnd), true),
    isCompressed: readInteger(header, 10, 2) !== 0,
    crc: readInteger(header, 16, 4),
    compressedSize: readInteger(header, 20, 4),
    size: readInteger(header, 24, 4),
    headerOffset: readInteger(header, 42, 4),
  };
  const zip64Fields = (['size', 'compressedSize', 'headerOffset'] as const).filter(
    (field) => entry[field] === ZIP64_PLACEHOLDER,
  );
  for (const [index, field] of zip64Fields.entries()) {
    entry[field] = readZip64Value(header.subarray(nameEnd, extraFieldsEnd), index);
  }
  return { entry, headerSize: extraFieldsEnd + readInteger(header, 32, 2) };
}

export async function listZipEntries(source: ZipSource): Promise<ZipEntry[]> {
  const signature = await source.readBytes(0, 4);
  if (signature.length < 4 || readInteger(signature, 0, 4) !== LOCAL_HEADER.signature) {
    throw new ArchiveError('not_an_export', 'File does not start with a ZIP signature');
  }
  const directory = await readDirectoryBytes(source);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.length) {
    const { entry, headerSize } = parseCentralHeader(directory.subarray(offset));
    entries.push(entry);
    offset += headerSize;
  }
  return entries;
}

/** Reads the data of `entry` as it is stored, without inflating it. */
export async function readEntryData(source: ZipSource, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readRange(source, entry.headerOffset, LOCAL_HEADER.size);
  const headerSize = LOCAL_HEADER.size + readInteger(header, 26, 2) + readInteger(header, 28, 2);
  return readRange(source, entry.headerOffset + headerSize, entry.compressedSize);
}
