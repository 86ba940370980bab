import { insertMeals } from '@/db/mealRows';
import { updateProfile } from '@/db/profileRepository';
import { insertReadings } from '@/db/readingRows';
import type { Diary } from '@/providers/diary';

import { buildSampleMeals, type SamplePeriod } from './sampleMeals';
import { buildSampleReadings } from './sampleReadings';

/** Fills an empty diary with simulated meals and sensor readings. */
export async function storeSampleDiary(
  { database, userId }: Diary,
  period: SamplePeriod,
): Promise<void> {
  const meals = buildSampleMeals(userId, period);
  await database.write(async (orm) => {
    await insertMeals(orm, meals);
    await insertReadings(orm, buildSampleReadings(userId, meals, period));
  });
  await updateProfile(database, { glucoseUnit: 'mg/dL', isGlucoseUnitConfirmed: true });
}
