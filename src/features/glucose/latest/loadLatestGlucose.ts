import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subHours } from 'date-fns/subHours';

import type { Database } from '@/db/database';
import { findLastReadingBefore, listSamples } from '@/db/readingRepository';
import type { TimeRange } from '@/domain/dates';
import type { GlucoseSample } from '@/domain/glucose';

const TREND_HOUR_COUNT = 6;

export interface LatestGlucose {
  latest: GlucoseSample;
  /** The hours up to and including `latest`. */
  range: TimeRange;
  samples: GlucoseSample[];
}

/** Returns null if no reading was taken up to `now`. */
export async function loadLatestGlucose(
  database: Database,
  now: Date,
): Promise<LatestGlucose | null> {
  const latest = await findLastReadingBefore(database, addMilliseconds(now, 1));
  if (!latest) return null;
  const range = {
    start: subHours(latest.takenAt, TREND_HOUR_COUNT),
    end: addMilliseconds(latest.takenAt, 1),
  };
  return { latest, range, samples: await listSamples(database, range) };
}
