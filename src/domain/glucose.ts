import { z } from 'zod';

import { roundToOneDecimal } from './numbers';

export const GLUCOSE_UNITS = ['mg/dL', 'mmol/L'] as const;
export const READING_SOURCES = ['manual', 'import'] as const;
export const DEVICE_KINDS = ['sensor', 'meter'] as const;
export const SENSOR_LIMIT_FLAGS = ['low', 'high'] as const;

export const MIN_GLUCOSE_MG_DL = 20;
export const MAX_GLUCOSE_MG_DL = 600;
const MG_DL_PER_MMOL_L = 18.016;

export const glucoseReadingSchema = z.object({
  id: z.string(),
  userId: z.string(),
  takenAt: z.iso.datetime(),
  valueMgDl: z.number().min(MIN_GLUCOSE_MG_DL).max(MAX_GLUCOSE_MG_DL),
  source: z.enum(READING_SOURCES),
  importBatchId: z.string().nullable(),
  deviceKind: z.enum(DEVICE_KINDS),
  /** Set when the true value lies beyond `valueMgDl`, which is then the device's limit. */
  sensorLimitFlag: z.enum(SENSOR_LIMIT_FLAGS).nullable(),
});

export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];
export type GlucoseReading = z.infer<typeof glucoseReadingSchema>;

/** The measured part of a reading, which is all that charts and statistics need. */
export type GlucoseSample = Pick<
  GlucoseReading,
  'takenAt' | 'valueMgDl' | 'deviceKind' | 'sensorLimitFlag'
>;

export function convertToMgDl(value: number, unit: GlucoseUnit): number {
  return unit === 'mmol/L' ? value * MG_DL_PER_MMOL_L : value;
}

/** Converts to `unit` at display precision: whole mg/dL, or one decimal of mmol/L. */
export function convertToDisplayValue(valueMgDl: number, unit: GlucoseUnit): number {
  return unit === 'mmol/L'
    ? roundToOneDecimal(valueMgDl / MG_DL_PER_MMOL_L)
    : Math.round(valueMgDl);
}

const formatsByUnit = {
  'mg/dL': new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 }),
  'mmol/L': new Intl.NumberFormat(undefined, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  }),
};

export function formatGlucoseValue(valueMgDl: number, unit: GlucoseUnit): string {
  return formatsByUnit[unit].format(convertToDisplayValue(valueMgDl, unit));
}

/** Formats a reading without its unit. A flagged reading is "LOW" or "HIGH", never a number. */
export function formatReadingValue(sample: GlucoseSample, unit: GlucoseUnit): string {
  return sample.sensorLimitFlag?.toUpperCase() ?? formatGlucoseValue(sample.valueMgDl, unit);
}
