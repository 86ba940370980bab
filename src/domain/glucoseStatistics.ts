import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { TimeRange } from './dates';
import type { GlucoseSample, GlucoseUnit } from './glucose';
import { getGlucoseBand, GLUCOSE_BANDS, type GlucoseBand } from './glucoseBands';
import { sumValues } from './numbers';

export const SUFFICIENT_DAY_COUNT = 14;
export const SUFFICIENT_COVERAGE_PERCENT = 70;

/** The slowest sensors record every 15 minutes, with some drift. */
const MAX_SENSOR_INTERVAL_MS = 17 * millisecondsInMinute;
const DEFAULT_SENSOR_INTERVAL_MS = 5 * millisecondsInMinute;

export interface GlucoseStatistics {
  /** "time": sensor samples weighted by their interval. "readings": every sample counts once. */
  basis: 'time' | 'readings';
  /** The number of samples behind the figures. The "time" basis leaves meter readings out. */
  sampleCount: number;
  meanMgDl: number;
  /** The coefficient of variation. Null for a single sample. */
  cvPercent: number | null;
  bandPercents: Record<GlucoseBand, number>;
  /** The share of the elapsed part of the range that sensor samples cover. */
  sensorCoveragePercent: number;
  /** The glucose management indicator. Null unless the data is sufficient. */
  gmiPercent: number | null;
}

interface StatisticsOptions {
  range: TimeRange;
  unit: GlucoseUnit;
  now: Date;
}

interface WeightedSample {
  sample: GlucoseSample;
  weight: number;
}

/** Weights each sensor sample by the milliseconds to the next. Before a gap, the last interval is used. */
function weightSensorSamples(
  samples: readonly GlucoseSample[],
): (WeightedSample & { isContinuous: boolean })[] {
  const sensorSamples = samples.filter((sample) => sample.deviceKind === 'sensor');
  const timesMs = sensorSamples.map((sample) => Date.parse(sample.takenAt));
  let weight = DEFAULT_SENSOR_INTERVAL_MS;
  return sensorSamples.map((sample, index) => {
    const intervalMs = (timesMs[index + 1] ?? Infinity) - (timesMs[index] ?? 0);
    const isContinuous = intervalMs <= MAX_SENSOR_INTERVAL_MS;
    if (isContinuous && intervalMs > 0) weight = intervalMs;
    return { sample, weight: Math.min(weight, intervalMs), isContinuous };
  });
}

function sumWeights(weightedSamples: readonly WeightedSample[]): number {
  return sumValues(weightedSamples.map(({ weight }) => weight));
}

function getDistribution(
  weightedSamples: readonly WeightedSample[],
  unit: GlucoseUnit,
): Pick<GlucoseStatistics, 'sampleCount' | 'meanMgDl' | 'cvPercent' | 'bandPercents'> {
  const sampleCount = weightedSamples.length;
  const totalWeight = sumWeights(weightedSamples);
  const getMean = (transform: (valueMgDl: number) => number): number =>
    sumValues(weightedSamples.map(({ sample, weight }) => weight * transform(sample.valueMgDl))) /
    totalWeight;

  const meanMgDl = getMean((valueMgDl) => valueMgDl);
  const sampleVariance =
    (getMean((valueMgDl) => (valueMgDl - meanMgDl) ** 2) * sampleCount) / (sampleCount - 1);
  const cvPercent = sampleCount > 1 ? (100 * Math.sqrt(sampleVariance)) / meanMgDl : null;

  const bandWeights = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
  for (const { sample, weight } of weightedSamples) {
    bandWeights[getGlucoseBand(sample, unit)] += weight;
  }
  const bandPercents = { ...bandWeights };
  for (const band of GLUCOSE_BANDS) bandPercents[band] = (100 * bandWeights[band]) / totalWeight;

  return { sampleCount, meanMgDl, cvPercent, bandPercents };
}

/** Summarizes the `samples` of `range`, which are sorted oldest first. Returns null if there are none. */
export function getGlucoseStatistics(
  samples: readonly GlucoseSample[],
  { range, unit, now }: StatisticsOptions,
): GlucoseStatistics | null {
  if (samples.length === 0) return null;

  const sensorSamples = weightSensorSamples(samples);
  const continuousCount = sensorSamples.filter(({ isContinuous }) => isContinuous).length;
  const isDense = continuousCount > samples.length / 2;
  const distribution = getDistribution(
    isDense ? sensorSamples : samples.map((sample) => ({ sample, weight: 1 })),
    unit,
  );

  const elapsedMs = Math.min(range.end.getTime(), now.getTime()) - range.start.getTime();
  const sensorCoveragePercent = Math.min(
    100,
    (100 * sumWeights(sensorSamples)) / Math.max(elapsedMs, 1),
  );
  const isSufficient =
    isDense &&
    differenceInCalendarDays(range.end, range.start) >= SUFFICIENT_DAY_COUNT &&
    sensorCoveragePercent >= SUFFICIENT_COVERAGE_PERCENT;

  return {
    ...distribution,
    basis: isDense ? 'time' : 'readings',
    sensorCoveragePercent,
    gmiPercent: isSufficient ? 3.31 + 0.02392 * distribution.meanMgDl : null,
  };
}

/** Rounds to a whole percent, but never to 0% or 100%, which would hide a rare low. */
export function formatPercent(percent: number): string {
  if (percent > 0 && percent < 0.5) return '<1%';
  if (percent >= 99.5 && percent < 100) return '>99%';
  return `${Math.round(percent)}%`;
}
