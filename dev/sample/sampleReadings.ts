import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { getFinalCarbsG } from '@/domain/carbs';
import type { GlucoseReading } from '@/domain/glucose';
import type { Meal } from '@/domain/meal';

import type { SamplePeriod } from './sampleMeals';

const INTERVAL_MS = 5 * millisecondsInMinute;
const INTERVALS_TO_PEAK = 13;
const RESPONSE_INTERVAL_COUNT = 72;

function getBaselineMgDl(hours: number): number {
  return 104 + 24 * Math.sin(hours / 4.7) + 16 * Math.sin(hours / 1.9) + 2 * Math.sin(hours * 5);
}

/** Simulates a sensor: a drifting baseline, with a rise after each meal in proportion to its carbs. */
export function buildSampleReadings(
  userId: string,
  meals: Meal[],
  { now, dayCount }: SamplePeriod,
): GlucoseReading[] {
  const startMs = startOfDay(subDays(now, dayCount - 1)).getTime();
  const readingCount = Math.floor((now.getTime() - startMs) / INTERVAL_MS);

  const risesMgDl = new Map<number, number>();
  for (const [mealIndex, meal] of meals.entries()) {
    const firstIndex = Math.round((Date.parse(meal.eatenAt) - startMs) / INTERVAL_MS);
    const peakRiseMgDl = getFinalCarbsG(meal) * (1.3 + 0.6 * Math.sin(mealIndex * 1.3));
    for (let offset = 0; offset < RESPONSE_INTERVAL_COUNT; offset += 1) {
      const phase = offset / INTERVALS_TO_PEAK;
      const index = firstIndex + offset;
      risesMgDl.set(
        index,
        (risesMgDl.get(index) ?? 0) + peakRiseMgDl * (phase * Math.exp(1 - phase)) ** 2,
      );
    }
  }

  return Array.from({ length: readingCount }, (_value, index) => ({
    id: `sample-reading-${index}`,
    userId,
    takenAt: new Date(startMs + index * INTERVAL_MS).toISOString(),
    valueMgDl: Math.round(
      getBaselineMgDl((index * INTERVAL_MS) / millisecondsInHour) + (risesMgDl.get(index) ?? 0),
    ),
    source: 'import',
    importBatchId: null,
    deviceKind: 'sensor',
    sensorLimitFlag: null,
  }));
}
