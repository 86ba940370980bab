import { sql } from 'drizzle-orm';

import type { GlucoseReading } from '@/domain/glucose';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

import { buildRowsQuery } from './bulkInsert';
import type { Orm } from './database';
import { glucoseReadings } from './schema/glucose';

const CHUNK_SIZE = 5000;

/** Inserts the readings whose id, and whose time and value, are not stored yet, and returns their count. */
export async function insertReadings(
  orm: Orm,
  readings: readonly GlucoseReading[],
): Promise<number> {
  let insertedCount = 0;
  for (const chunk of splitIntoChunks(readings, CHUNK_SIZE)) {
    await orm
      .insert(glucoseReadings)
      .select(buildRowsQuery(glucoseReadings, chunk))
      .onConflictDoNothing();
    const [changeCount] = await orm.get<[number]>(sql`select changes()`);
    insertedCount += changeCount;
  }
  return insertedCount;
}
