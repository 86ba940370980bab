import { getFinalCarbsG } from '@/domain/carbs';
import { formatTime } from '@/domain/dates';
import type { GlucoseSample, GlucoseUnit } from '@/domain/glucose';
import { listSensorSegments } from '@/domain/glucoseGaps';
import { findHighestSample, findLowestSample } from '@/domain/glucoseSearch';
import type { Meal } from '@/domain/meal';
import { formatCount } from '@/domain/numbers';
import { formatCarbs } from '@/features/foods/portionLabels';

import { describeReading } from '../readingLabels';

function describeSamples(samples: readonly GlucoseSample[], unit: GlucoseUnit): string[] {
  const lowest = findLowestSample(samples);
  const highest = findHighestSample(samples);
  if (!lowest || !highest) return ['No readings'];
  if (samples.length === 1) return [`1 reading, ${describeReading(lowest, unit)}`];

  const gapCount = listSensorSegments(samples).length - 1;
  const readingCount = formatCount(samples.length, 'reading');
  return [
    gapCount > 0 ? `${readingCount} with ${formatCount(gapCount, 'gap')}` : readingCount,
    `Lowest ${describeReading(lowest, unit)}`,
    `Highest ${describeReading(highest, unit)}`,
  ];
}

/** Describes a chart for screen readers. `meals` are sorted newest first. */
export function describeChart(
  samples: readonly GlucoseSample[],
  meals: readonly Meal[],
  unit: GlucoseUnit,
): string {
  const mealSentences = meals
    .map((meal) => `${formatCarbs(getFinalCarbsG(meal))} at ${formatTime(meal.eatenAt)}`)
    .reverse();
  return `${['Glucose chart', ...describeSamples(samples, unit), ...mealSentences].join('. ')}.`;
}
