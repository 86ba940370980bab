import { and, asc, desc, eq, gte, lt, ne, type SQL } from 'drizzle-orm';

import type { TimeRange } from '@/domain/dates';
import type { GlucoseReading, GlucoseSample, GlucoseUnit } from '@/domain/glucose';

import { isInRange } from './conditions';
import type { Database, Orm } from './database';
import { glucoseReadings, removedReadings } from './schema/glucose';
import { userProfile } from './schema/profile';

const { id, takenAt, valueMgDl, deviceKind, sensorLimitFlag } = glucoseReadings;

/** Returns the samples taken in `range`, oldest first. */
export async function listSamples(database: Database, range: TimeRange): Promise<GlucoseSample[]> {
  // Drizzle's own row mapping is slow without a JIT compiler.
  const rows = await database.read((orm) =>
    orm
      .select({ takenAt, valueMgDl, deviceKind, sensorLimitFlag })
      .from(glucoseReadings)
      .where(isInRange(takenAt, range))
      .orderBy(takenAt)
      .values(),
  );
  return rows.map((row) => ({
    takenAt: row[0],
    valueMgDl: row[1],
    deviceKind: row[2],
    sensorLimitFlag: row[3],
  })) as GlucoseSample[];
}

/** Returns the readings taken in `range`, oldest first. */
export function listReadings(database: Database, range: TimeRange): Promise<GlucoseReading[]> {
  return database.read((orm) =>
    orm.select().from(glucoseReadings).where(isInRange(takenAt, range)).orderBy(takenAt),
  );
}

async function findFirstReading(
  database: Database,
  condition: SQL,
  order = asc(takenAt),
): Promise<GlucoseReading | null> {
  const [reading] = await database.read((orm) =>
    orm.select().from(glucoseReadings).where(condition).orderBy(order).limit(1),
  );
  return reading ?? null;
}

export function findReading(database: Database, readingId: string): Promise<GlucoseReading | null> {
  return findFirstReading(database, eq(id, readingId));
}

export function findLastReadingBefore(
  database: Database,
  time: Date,
): Promise<GlucoseReading | null> {
  return findFirstReading(database, lt(takenAt, time.toISOString()), desc(takenAt));
}

export function findFirstReadingFrom(
  database: Database,
  time: Date,
): Promise<GlucoseReading | null> {
  return findFirstReading(database, gte(takenAt, time.toISOString()));
}

/** Does nothing unless `readingId` belongs to an import batch. */
async function recordRemovedReading(orm: Orm, readingId: string): Promise<void> {
  const [reading] = await orm.select().from(glucoseReadings).where(eq(id, readingId));
  if (!reading?.importBatchId) return;
  await orm
    .insert(removedReadings)
    .values({
      takenAt: reading.takenAt,
      valueMgDl: reading.valueMgDl,
      importBatchId: reading.importBatchId,
    })
    .onConflictDoNothing();
}

/**
 * Inserts `reading` or replaces the one that has its id, unless another has the same time and
 * value. `entryUnit` becomes the display unit if the user has not confirmed one yet.
 */
export function storeReading(
  database: Database,
  reading: GlucoseReading,
  entryUnit: GlucoseUnit,
): Promise<'stored' | 'duplicate'> {
  return database.write(async (orm) => {
    const duplicateCount = await orm.$count(
      glucoseReadings,
      and(eq(takenAt, reading.takenAt), eq(valueMgDl, reading.valueMgDl), ne(id, reading.id)),
    );
    if (duplicateCount > 0) return 'duplicate';

    await recordRemovedReading(orm, reading.id);
    await orm
      .insert(glucoseReadings)
      .values(reading)
      .onConflictDoUpdate({ target: id, set: reading });
    await orm
      .update(userProfile)
      .set({ glucoseUnit: entryUnit, isGlucoseUnitConfirmed: true })
      .where(eq(userProfile.isGlucoseUnitConfirmed, false));
    return 'stored';
  });
}

export async function deleteReading(database: Database, readingId: string): Promise<void> {
  await database.write(async (orm) => {
    await recordRemovedReading(orm, readingId);
    await orm.delete(glucoseReadings).where(eq(id, readingId));
  });
}
