import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInMinute } from 'date-fns/constants';

import type { TimeRange } from './dates';
import {
  convertToDisplayValue,
  convertToMgDl,
  formatGlucoseValue,
  type GlucoseSample,
  type GlucoseUnit,
} from './glucose';
import { splitAtGaps } from './glucoseGaps';
import { findHighestSample, findNearestSample, sliceSamples } from './glucoseSearch';

const HOURS_BEFORE_MEAL = 1;
const HOURS_AFTER_MEAL = 3;
const TWO_HOUR_TOLERANCE_MS = 15 * millisecondsInMinute;

export interface MealResponse {
  /** The samples in the meal's window, oldest first. */
  samples: GlucoseSample[];
  /** The last sample in the hour up to the meal. */
  before: GlucoseSample | null;
  /** The highest sample after the meal. */
  peak: GlucoseSample | null;
  afterTwoHours: GlucoseSample | null;
  /** Whether a sensor covers the 3 h without a gap. If not, `peak` is only the highest reading. */
  isContinuous: boolean;
}

/** Returns the range from 1 h before to 3 h after `eatenAt`, with both instants included. */
export function getMealWindow(eatenAt: string): TimeRange {
  return {
    start: addHours(eatenAt, -HOURS_BEFORE_MEAL),
    end: addMilliseconds(addHours(eatenAt, HOURS_AFTER_MEAL), 1),
  };
}

/** `allSamples` are sorted oldest first, and may extend far beyond the meal's window. */
export function getMealResponse(
  eatenAt: string,
  allSamples: readonly GlucoseSample[],
): MealResponse {
  const window = getMealWindow(eatenAt);
  const samples = sliceSamples(allSamples, window);
  const laterSamples = sliceSamples(samples, { ...window, start: addMilliseconds(eatenAt, 1) });
  const sensorSegments = splitAtGaps([
    { takenAt: eatenAt },
    ...laterSamples.filter((sample) => sample.deviceKind === 'sensor'),
    { takenAt: addHours(eatenAt, HOURS_AFTER_MEAL).toISOString() },
  ]);
  return {
    samples,
    before: samples[samples.length - laterSamples.length - 1] ?? null,
    peak: findHighestSample(laterSamples),
    afterTwoHours: findNearestSample(laterSamples, addHours(eatenAt, 2), TWO_HOUR_TOLERANCE_MS),
    isContinuous: sensorSegments.length === 1,
  };
}

/** Returns the difference of the displayed values. Null if either is missing, LOW or HIGH. */
function getGlucoseChange(
  sample: GlucoseSample | null,
  before: GlucoseSample | null,
  unit: GlucoseUnit,
): number | null {
  if (!sample || !before || sample.sensorLimitFlag || before.sensorLimitFlag) return null;
  const change =
    convertToDisplayValue(sample.valueMgDl, unit) - convertToDisplayValue(before.valueMgDl, unit);
  return Math.round(change * 10) / 10;
}

/** "+84", "−0.7" or "±0". Null where `getGlucoseChange` is. */
export function formatGlucoseChange(
  sample: GlucoseSample | null,
  before: GlucoseSample | null,
  unit: GlucoseUnit,
): string | null {
  const change = getGlucoseChange(sample, before, unit);
  if (change === null) return null;
  const magnitude = formatGlucoseValue(convertToMgDl(Math.abs(change), unit), unit);
  if (change === 0) return `±${magnitude}`;
  return `${change > 0 ? '+' : '−'}${magnitude}`;
}
