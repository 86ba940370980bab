import { and, gte, lt } from 'drizzle-orm';

import type { TimeRange } from '@/domain/dates';
import type { GlucoseSample } from '@/domain/glucose';

import type { Database } from './database';
import { glucoseReadings } from './schema/glucose';

const { takenAt, valueMgDl, deviceKind, sensorLimitFlag } = glucoseReadings;

/** Returns the samples taken in `range`, oldest first. */
export function listSamples(database: Database, range: TimeRange): Promise<GlucoseSample[]> {
  return database.read((orm) =>
    orm
      .select({ takenAt, valueMgDl, deviceKind, sensorLimitFlag })
      .from(glucoseReadings)
      .where(and(gte(takenAt, range.start.toISOString()), lt(takenAt, range.end.toISOString())))
      .orderBy(takenAt),
  );
}
