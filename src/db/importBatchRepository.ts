import { desc, eq } from 'drizzle-orm';

import type { GlucoseReading, GlucoseSample } from '@/domain/glucose';

import type { Database } from './database';
import { countStoredSamples, insertReadings } from './readingRows';
import { glucoseReadings, importBatches } from './schema/glucose';
import { userProfile } from './schema/profile';

const CHUNK_SIZE = 2000;
const ID_SUFFIX_LENGTH = 7;

/** Awaited after each chunk with the completed share. If it rejects, the operation does too. */
type ProgressListener = (progress: number) => Promise<void>;

/** `rowCount` is the number of data rows in the file: the imported and the skipped ones. */
export type ImportBatch = typeof importBatches.$inferSelect;

export interface NewImport {
  batch: Omit<ImportBatch, 'skippedCount'>;
  userId: string;
  samples: GlucoseSample[];
  /** The zone to remember for later imports. Null if the file needed none. */
  timeZone: string | null;
}

export interface ImportBatchListing extends Pick<ImportBatch, 'id' | 'fileName' | 'importedAt'> {
  /** The batch's readings that are still stored. */
  readingCount: number;
}

async function sumOverChunks(
  samples: GlucoseSample[],
  onProgress: ProgressListener,
  countChunk: (chunk: GlucoseSample[], startIndex: number) => Promise<number>,
): Promise<number> {
  let total = 0;
  for (let start = 0; start < samples.length; start += CHUNK_SIZE) {
    total += await countChunk(samples.slice(start, start + CHUNK_SIZE), start);
    await onProgress(Math.min(1, (start + CHUNK_SIZE) / samples.length));
  }
  return total;
}

export function countDuplicateSamples(
  database: Database,
  samples: GlucoseSample[],
  onProgress: ProgressListener,
): Promise<number> {
  return sumOverChunks(samples, onProgress, (chunk) =>
    database.read((orm) => countStoredSamples(orm, chunk)),
  );
}

/** Stores the batch and its new readings in one transaction, and returns their count. */
export function insertImportBatch(
  database: Database,
  { batch, userId, samples, timeZone }: NewImport,
  onProgress: ProgressListener,
): Promise<number> {
  // Sequential UUIDs need no native call for each row, and stay adjacent in the primary key index.
  const idPrefix = batch.id.slice(0, -ID_SUFFIX_LENGTH);
  const buildReading = (sample: GlucoseSample, index: number): GlucoseReading => ({
    id: idPrefix + index.toString(16).padStart(ID_SUFFIX_LENGTH, '0'),
    userId,
    source: 'import',
    importBatchId: batch.id,
    ...sample,
  });

  return database.write(async (orm) => {
    await orm.insert(importBatches).values({ ...batch, skippedCount: batch.rowCount });
    const importedCount = await sumOverChunks(samples, onProgress, (chunk, startIndex) =>
      insertReadings(
        orm,
        chunk.map((sample, index) => buildReading(sample, startIndex + index)),
      ),
    );
    await orm
      .update(importBatches)
      .set({ skippedCount: batch.rowCount - importedCount })
      .where(eq(importBatches.id, batch.id));
    if (timeZone) await orm.update(userProfile).set({ importTimeZone: timeZone });
    return importedCount;
  });
}

/** Returns every batch, newest first. */
export function listImportBatches(database: Database): Promise<ImportBatchListing[]> {
  const { id, fileName, importedAt } = importBatches;
  return database.read((orm) =>
    orm
      .select({
        id,
        fileName,
        importedAt,
        readingCount: orm.$count(glucoseReadings, eq(glucoseReadings.importBatchId, id)),
      })
      .from(importBatches)
      .orderBy(desc(importedAt)),
  );
}

export async function hasImportBatch(database: Database, batchId: string): Promise<boolean> {
  const batch = await database.read((orm) =>
    orm.select().from(importBatches).where(eq(importBatches.id, batchId)).get(),
  );
  return batch !== undefined;
}

/** The foreign key cascades to the batch's readings. */
export async function deleteImportBatch(database: Database, batchId: string): Promise<void> {
  await database.write((orm) => orm.delete(importBatches).where(eq(importBatches.id, batchId)));
}
