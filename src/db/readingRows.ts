import { getTableColumns, sql } from 'drizzle-orm';

import type { GlucoseReading } from '@/domain/glucose';

import type { Orm } from './database';
import { glucoseReadings } from './schema/glucose';

const CHUNK_SIZE = 5000;

const fieldNames = Object.keys(getTableColumns(glucoseReadings)) as (keyof GlucoseReading)[];
const jsonFields = sql.raw(fieldNames.map((_name, index) => `value ->> ${index}`).join(', '));

/**
 * Inserts the readings whose id, and whose time and value, are not stored yet, and returns their count.
 * Each chunk is one JSON parameter, which is much faster than a bound parameter for each value.
 */
export async function insertReadings(
  orm: Orm,
  readings: readonly GlucoseReading[],
): Promise<number> {
  let insertedCount = 0;
  for (let start = 0; start < readings.length; start += CHUNK_SIZE) {
    const rows = readings
      .slice(start, start + CHUNK_SIZE)
      .map((reading) => fieldNames.map((name) => reading[name]));
    // SQLite needs a WHERE clause between SELECT and ON CONFLICT.
    await orm
      .insert(glucoseReadings)
      .select(sql`select ${jsonFields} from json_each(${JSON.stringify(rows)}) where true`)
      .onConflictDoNothing();
    const [changeCount] = await orm.get<[number]>(sql`select changes()`);
    insertedCount += changeCount;
  }
  return insertedCount;
}
