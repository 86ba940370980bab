import { isNotNull, sql } from 'drizzle-orm';

import type { Database, Orm } from './database';
import { glucoseReadings, importBatches, removedReadings } from './schema/glucose';
import { mealItems, meals } from './schema/meals';
import { productCache, userProducts } from './schema/products';

const RECORD_TABLES = [
  mealItems,
  meals,
  glucoseReadings,
  removedReadings,
  importBatches,
  productCache,
  userProducts,
];

export interface DiaryCounts {
  /** Includes drafts. */
  mealCount: number;
  photoCount: number;
  readingCount: number;
}

export async function selectDiaryCounts(orm: Orm): Promise<DiaryCounts> {
  return {
    mealCount: await orm.$count(meals),
    photoCount: await orm.$count(meals, isNotNull(meals.photoUri)),
    readingCount: await orm.$count(glucoseReadings),
  };
}

export function getDiaryCounts(database: Database): Promise<DiaryCounts> {
  return database.read(selectDiaryCounts);
}

/** Deletes every row except the profile. */
export async function deleteAllRecords(database: Database): Promise<void> {
  await database.write(async (orm) => {
    for (const table of RECORD_TABLES) await orm.delete(table);
  });
}

/** Frees unused space and empties the write-ahead log, which holds copies of deleted rows. */
export async function compactDatabase(database: Database): Promise<void> {
  // Neither statement can run in a transaction.
  await database.read(async (orm) => {
    await orm.run(sql`VACUUM`);
    await orm.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  });
}
