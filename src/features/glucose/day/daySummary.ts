import type { Statistic } from '@/design-system';
import { formatTime } from '@/domain/dates';
import { formatGlucoseValue, formatReadingValue, type GlucoseUnit } from '@/domain/glucose';
import { formatTargetRange } from '@/domain/glucoseBands';
import { findHighestSample } from '@/domain/glucoseSearch';
import {
  formatPercent,
  getGlucoseStatistics,
  SUFFICIENT_COVERAGE_PERCENT,
} from '@/domain/glucoseStatistics';
import { formatCount } from '@/domain/numbers';

import type { GlucoseDay } from './loadGlucoseDay';

interface DaySummary {
  statistics: Statistic[];
  /** Sentences that qualify the statistics. */
  notes: string[];
}

/** Returns null for a day without readings. */
export function summarizeDay(
  { range, readings }: GlucoseDay,
  unit: GlucoseUnit,
  now: Date,
): DaySummary | null {
  const isToday = now < range.end;
  const leadingReading = isToday ? readings.at(-1) : findHighestSample(readings);
  const figures = getGlucoseStatistics(readings, { range, unit, now });
  if (!leadingReading || !figures) return null;

  const { basis, meanMgDl, bandPercents, sampleCount, sensorCoveragePercent } = figures;
  const flaggedCount = readings.filter((reading) => reading.sensorLimitFlag !== null).length;
  const hasAverage = flaggedCount < readings.length;
  const notes: string[] = [];
  if (basis === 'time' && sensorCoveragePercent < SUFFICIENT_COVERAGE_PERCENT) {
    const extent = isToday ? 'today so far' : 'this day';
    notes.push(`The sensor covers ${formatPercent(sensorCoveragePercent)} of ${extent}.`);
  }
  if (flaggedCount > 0 && hasAverage) {
    notes.push('The average counts LOW and HIGH at the device’s limits.');
  }

  return {
    notes,
    statistics: [
      {
        label: isToday ? 'Latest' : 'Highest',
        value: formatReadingValue(leadingReading, unit),
        caption: formatTime(leadingReading.takenAt),
      },
      {
        label: 'Average',
        value: hasAverage ? formatGlucoseValue(meanMgDl, unit) : null,
        caption: unit,
      },
      {
        label: 'In range',
        value: formatPercent(bandPercents.inRange),
        caption:
          basis === 'time' ? formatTargetRange(unit) : `of ${formatCount(sampleCount, 'reading')}`,
      },
    ],
  };
}
