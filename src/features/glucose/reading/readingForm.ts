import { convertToDisplayValue, type GlucoseReading, type GlucoseUnit } from '@/domain/glucose';
import { getGlucoseEntryError } from '@/domain/glucoseEntry';
import { formatDecimalInput } from '@/domain/numbers';

export interface ReadingInput {
  valueText: string;
  unit: GlucoseUnit;
  takenAt: string;
}

export interface ReadingErrors {
  value?: string;
  time?: string;
}

export type Measurement = Pick<GlucoseReading, 'valueMgDl' | 'sensorLimitFlag'>;

/** Empty for a new reading, and for LOW and HIGH, which have no number. */
export function formatValueText(reading: GlucoseReading | null, unit: GlucoseUnit): string {
  if (!reading || reading.sensorLimitFlag) return '';
  return formatDecimalInput(convertToDisplayValue(reading.valueMgDl, unit));
}

/** An unedited value is kept exactly, rather than parsed back from its rounded text. */
export function isValueUnedited(input: ReadingInput, reading: GlucoseReading | null): boolean {
  return reading !== null && input.valueText === formatValueText(reading, input.unit);
}

/** Converts an unedited value to `unit`. Typed text stays as it is. */
export function changeUnit(
  input: ReadingInput,
  reading: GlucoseReading | null,
  unit: GlucoseUnit,
): ReadingInput {
  const valueText = isValueUnedited(input, reading)
    ? formatValueText(reading, unit)
    : input.valueText;
  return { ...input, unit, valueText };
}

export function getReadingErrors(
  input: ReadingInput,
  reading: GlucoseReading | null,
  now: Date,
): ReadingErrors {
  return {
    value: isValueUnedited(input, reading)
      ? undefined
      : getGlucoseEntryError(input.valueText, input.unit),
    time: new Date(input.takenAt) > now ? 'Choose a time that is not in the future' : undefined,
  };
}
