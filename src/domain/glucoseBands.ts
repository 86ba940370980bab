import {
  convertToDisplayValue,
  formatGlucoseValue,
  type GlucoseSample,
  type GlucoseUnit,
} from './glucose';

/** The bands of the international consensus on time in range, lowest first. */
export const GLUCOSE_BANDS = ['veryLow', 'low', 'inRange', 'high', 'veryHigh'] as const;

export type GlucoseBand = (typeof GLUCOSE_BANDS)[number];

export const GLUCOSE_BAND_LABELS: Record<GlucoseBand, string> = {
  veryLow: 'Very low',
  low: 'Low',
  inRange: 'In range',
  high: 'High',
  veryHigh: 'Very high',
};

export const TARGET_MIN_MG_DL = 70;
export const TARGET_MAX_MG_DL = 180;

/** Inclusive limits at each unit's display precision. */
export const BAND_LIMITS = {
  'mg/dL': { lowMin: 54, targetMin: TARGET_MIN_MG_DL, targetMax: TARGET_MAX_MG_DL, highMax: 250 },
  'mmol/L': { lowMin: 3, targetMin: 3.9, targetMax: 10, highMax: 13.9 },
} satisfies Record<GlucoseUnit, object>;

/** The true value of a flagged sample lies beyond the stored limit. */
const FLAG_OFFSETS = { low: -0.01, high: 0.01 };

/** Assigns the band from the displayed value, so that 10.0 mmol/L (180.16 mg/dL) is in range. */
export function getGlucoseBand(
  { valueMgDl, sensorLimitFlag }: Pick<GlucoseSample, 'valueMgDl' | 'sensorLimitFlag'>,
  unit: GlucoseUnit,
): GlucoseBand {
  const limits = BAND_LIMITS[unit];
  const offset = sensorLimitFlag ? FLAG_OFFSETS[sensorLimitFlag] : 0;
  const value = convertToDisplayValue(valueMgDl, unit) + offset;
  if (value < limits.lowMin) return 'veryLow';
  if (value < limits.targetMin) return 'low';
  if (value <= limits.targetMax) return 'inRange';
  return value <= limits.highMax ? 'high' : 'veryHigh';
}

/** "70–180" or "3.9–10.0" */
export function formatTargetRange(unit: GlucoseUnit): string {
  return `${formatGlucoseValue(TARGET_MIN_MG_DL, unit)}–${formatGlucoseValue(TARGET_MAX_MG_DL, unit)}`;
}
