import { strFromU8 } from 'fflate';

import type { GlucoseReading } from '@/domain/glucose';
import type { Meal } from '@/domain/meal';

import { ArchiveError } from './ArchiveError';
import {
  FORMAT_VERSION,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
  mealPageSchema,
  readingPageSchema,
} from './archiveFormat';
import { convertToMeal } from './mealRecords';
import { openZipReader, type ZipReader } from './zip/zipReader';
import type { ZipSource } from './zip/zipSource';

export interface Archive {
  manifest: Manifest;
  readEntry: ZipReader['readEntry'];
}

async function readJson<Value>(
  readEntry: Archive['readEntry'],
  name: string,
  parseValue: (json: unknown) => Value,
): Promise<Value> {
  const content = await readEntry(name);
  try {
    return parseValue(JSON.parse(strFromU8(content)));
  } catch (cause) {
    throw new ArchiveError('damaged', `Entry ${name} does not match its schema`, { cause });
  }
}

/** Reads and validates the manifest. Every other entry is validated when it is read. */
export async function openArchive(source: ZipSource): Promise<Archive> {
  const zip = await openZipReader(source);
  // An export that was unpacked and compressed again has a directory around its entries.
  const manifestPath = zip.entryNames.find((name) =>
    `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`),
  );
  if (manifestPath === undefined) {
    throw new ArchiveError('not_an_export', `ZIP file has no ${MANIFEST_ENTRY_NAME}`);
  }
  const prefix = manifestPath.slice(0, -MANIFEST_ENTRY_NAME.length);
  const readEntry: Archive['readEntry'] = (name) => zip.readEntry(prefix + name);

  const { version } = await readJson(readEntry, MANIFEST_ENTRY_NAME, manifestHeaderSchema.parse);
  if (version > FORMAT_VERSION) {
    throw new ArchiveError('newer_version', `Version ${version} is newer than ${FORMAT_VERSION}`);
  }
  return {
    readEntry,
    manifest: await readJson(readEntry, MANIFEST_ENTRY_NAME, manifestSchema.parse),
  };
}

/** Returns the meals of one page, as they are stored for the account `userId`. */
export function readMealPage(archive: Archive, name: string, userId: string): Promise<Meal[]> {
  return readJson(archive.readEntry, name, (json) =>
    mealPageSchema.parse(json).map((record) => convertToMeal(record, userId)),
  );
}

export function readReadingPage(
  archive: Archive,
  name: string,
  userId: string,
): Promise<GlucoseReading[]> {
  return readJson(archive.readEntry, name, (json) => {
    const { rows, ...group } = readingPageSchema.parse(json);
    return rows.map(([id, takenAt, valueMgDl]) => ({ id, userId, takenAt, valueMgDl, ...group }));
  });
}
