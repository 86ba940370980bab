import { minutesInDay } from 'date-fns/constants';

import type { GlucoseSample } from '@/domain/glucose';

import { getMinuteOfDay } from './localTime';

export const MIN_PROFILE_DAY_COUNT = 5;
const BIN_MINUTES = 30;
const BIN_COUNT = minutesInDay / BIN_MINUTES;

export type Percentile = 'p5' | 'p25' | 'p50' | 'p75' | 'p95';

/** The percentiles, in mg/dL, of the hour that is centered on `minuteOfDay`. */
export type ProfilePoint = Record<Percentile, number> & { minuteOfDay: number };

interface Bin {
  valuesMgDl: number[];
  utcDates: Set<string>;
}

/** Interpolates linearly between ranks, as R's and NumPy's default methods do. */
function getQuantile(sortedValues: Float64Array, fraction: number): number {
  const rank = fraction * (sortedValues.length - 1);
  const lowerValue = sortedValues[Math.floor(rank)] ?? NaN;
  const upperValue = sortedValues[Math.ceil(rank)] ?? NaN;
  return lowerValue + (upperValue - lowerValue) * (rank % 1);
}

function groupIntoBins(samples: readonly GlucoseSample[]): Bin[] {
  const bins = Array.from({ length: BIN_COUNT }, (): Bin => ({
    valuesMgDl: [],
    utcDates: new Set(),
  }));
  for (const { takenAt, valueMgDl, deviceKind } of samples) {
    if (deviceKind !== 'sensor') continue;
    const bin = bins[Math.floor(getMinuteOfDay(takenAt) / BIN_MINUTES)];
    bin?.valuesMgDl.push(valueMgDl);
    bin?.utcDates.add(takenAt.slice(0, 10));
  }
  return bins;
}

/**
 * Returns the ambulatory glucose profile of the sensor samples: a point every 30 minutes from 00:00
 * to 24:00. Returns null if any half hour has data from fewer than `MIN_PROFILE_DAY_COUNT` days.
 */
export function getGlucoseProfile(samples: readonly GlucoseSample[]): ProfilePoint[] | null {
  const bins = groupIntoBins(samples);
  if (bins.some((bin) => bin.utcDates.size < MIN_PROFILE_DAY_COUNT)) return null;

  const getBinValues = (index: number): number[] => bins.at(index % BIN_COUNT)?.valuesMgDl ?? [];
  return Array.from({ length: BIN_COUNT + 1 }, (_value, index) => {
    const values = new Float64Array(getBinValues(index - 1).concat(getBinValues(index))).sort();
    return {
      minuteOfDay: index * BIN_MINUTES,
      p5: getQuantile(values, 0.05),
      p25: getQuantile(values, 0.25),
      p50: getQuantile(values, 0.5),
      p75: getQuantile(values, 0.75),
      p95: getQuantile(values, 0.95),
    };
  });
}
