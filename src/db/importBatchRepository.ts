import { and, desc, eq, sql } from 'drizzle-orm';

import type { GlucoseReading, GlucoseSample } from '@/domain/glucose';

import type { Database, Orm } from './database';
import { insertReadings } from './readingRows';
import { glucoseReadings, importBatches, removedReadings } from './schema/glucose';
import { userProfile } from './schema/profile';

const CHUNK_SIZE = 1000;
const ID_SUFFIX_LENGTH = 7;

/** Awaited after each chunk with the completed share. If it rejects, the operation does too. */
type ProgressListener = (progress: number) => Promise<void>;

/** `rowCount` includes the imported and the skipped rows. */
type ImportBatch = typeof importBatches.$inferSelect;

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

async function countKnownSamples(orm: Orm, samples: GlucoseSample[]): Promise<number> {
  const keys = JSON.stringify(samples.map((sample) => [sample.takenAt, sample.valueMgDl]));
  const [isStored, isRemoved] = [glucoseReadings, removedReadings].map(
    (table) => sql`exists (select 1 from ${table}
      where ${table.takenAt} = value ->> 0 and ${table.valueMgDl} = value ->> 1)`,
  );
  const [knownCount] = await orm.get<[number]>(
    sql`select count(*) from json_each(${keys}) where ${isStored} or ${isRemoved}`,
  );
  return knownCount;
}

/** Deletes the batch's readings that the user removed from an earlier one. Returns their count. */
async function deleteRemovedReadings(orm: Orm, batchId: string): Promise<number> {
  const { id, takenAt, valueMgDl, importBatchId } = glucoseReadings;
  const isRemoved = sql`(${takenAt}, ${valueMgDl}) in
    (select ${removedReadings.takenAt}, ${removedReadings.valueMgDl} from ${removedReadings})`;
  const deletedRows = await orm
    .delete(glucoseReadings)
    .where(and(isRemoved, eq(importBatchId, batchId)))
    .returning({ id });
  return deletedRows.length;
}

/** Counts the `samples` that have the time and value of a stored or removed reading. */
export function countDuplicateSamples(
  database: Database,
  samples: GlucoseSample[],
  onProgress: ProgressListener,
): Promise<number> {
  return sumOverChunks(samples, onProgress, (chunk) =>
    database.read((orm) => countKnownSamples(orm, chunk)),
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
    const insertedCount = await sumOverChunks(samples, onProgress, (chunk, startIndex) =>
      insertReadings(
        orm,
        chunk.map((sample, index) => buildReading(sample, startIndex + index)),
      ),
    );
    const importedCount = insertedCount - (await deleteRemovedReadings(orm, batch.id));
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
