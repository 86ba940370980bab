import type { Statistic } from '@/design-system';
import { formatTime } from '@/domain/dates';
import { formatReadingValue, type GlucoseSample, type GlucoseUnit } from '@/domain/glucose';
import { formatGlucoseChange, type MealResponse } from '@/domain/mealResponse';

export function listResponseStatistics(response: MealResponse, unit: GlucoseUnit): Statistic[] {
  const { before, peak, afterTwoHours, isContinuous } = response;

  function formatCaption(sample: GlucoseSample, showsTime: boolean): string {
    const time = formatTime(sample.takenAt);
    const change = formatGlucoseChange(sample, before, unit);
    if (sample === before || change === null) return time;
    return showsTime ? `${change} at ${time}` : change;
  }

  function buildStatistic(
    label: string,
    sample: GlucoseSample | null,
    { showsTime = true } = {},
  ): Statistic {
    if (!sample) return { label, value: null, caption: 'No reading' };
    return {
      label,
      value: formatReadingValue(sample, unit),
      caption: formatCaption(sample, showsTime),
    };
  }

  return [
    buildStatistic('Before', before),
    buildStatistic(isContinuous ? 'Peak' : 'Highest reading', peak),
    buildStatistic('After 2 h', afterTwoHours, { showsTime: false }),
  ];
}
