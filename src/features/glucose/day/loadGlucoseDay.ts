import type { Database } from '@/db/database';
import { listSavedMeals } from '@/db/mealRepository';
import { findFirstReadingFrom, findLastReadingBefore, listReadings } from '@/db/readingRepository';
import type { TimeRange } from '@/domain/dates';
import type { GlucoseReading } from '@/domain/glucose';
import type { Meal } from '@/domain/meal';

export interface GlucoseDay {
  range: TimeRange;
  /** Oldest first. */
  readings: GlucoseReading[];
  meals: Meal[];
  /** The closest readings on other days. */
  previousReading: GlucoseReading | null;
  nextReading: GlucoseReading | null;
}

export async function loadGlucoseDay(database: Database, range: TimeRange): Promise<GlucoseDay> {
  return {
    range,
    readings: await listReadings(database, range),
    meals: await listSavedMeals(database, range),
    previousReading: await findLastReadingBefore(database, range.start),
    nextReading: await findFirstReadingFrom(database, range.end),
  };
}
