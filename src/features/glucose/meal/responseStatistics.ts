import type { Statistic } from '@/design-system';
import { formatTime } from '@/domain/dates';
import { formatReadingValue, type GlucoseSample, type GlucoseUnit } from '@/domain/glucose';
import { formatGlucoseChange, type MealResponse } from '@/domain/mealResponse';

export function listResponseStatistics(response: MealResponse, unit: GlucoseUnit): Statistic[] {
  const { before, peak, afterTwoHours, isContinuous } = response;

  function buildStatistic(label: string, sample: GlucoseSample | null): Statistic {
    if (!sample) return { label, value: null, caption: 'No reading' };
    const time = formatTime(sample.takenAt);
    const change = sample === before ? null : formatGlucoseChange(sample, before, unit);
    return {
      label,
      value: formatReadingValue(sample, unit),
      caption: change === null ? time : `${change} at ${time}`,
    };
  }

  return [
    buildStatistic('Before', before),
    buildStatistic(isContinuous ? 'Peak' : 'Highest reading', peak),
    buildStatistic('After 2 h', afterTwoHours),
  ];
}
