import {
  convertToMgDl,
  formatGlucoseValue,
  type GlucoseUnit,
  MAX_GLUCOSE_MG_DL,
  MIN_GLUCOSE_MG_DL,
} from './glucose';
import { formatNumber, parseDecimal } from './numbers';

/** 1.1 mmol/L is 19.8 mg/dL, which is below the limit. */
const MIN_ENTRIES = { 'mg/dL': MIN_GLUCOSE_MG_DL, 'mmol/L': 1.2 };

export interface GlucoseEntry {
  /** Null if the text is not an accepted value in the chosen unit. */
  valueMgDl: number | null;
  /** The same number in the other unit, where that may be what the user meant. */
  alternative: { unit: GlucoseUnit; valueMgDl: number } | null;
}

function convertIfAccepted(value: number | null, unit: GlucoseUnit): number | null {
  if (value === null) return null;
  const valueMgDl = convertToMgDl(value, unit);
  return valueMgDl >= MIN_GLUCOSE_MG_DL && valueMgDl <= MAX_GLUCOSE_MG_DL ? valueMgDl : null;
}

/** Parses a typed value. A number from 20 to 33.3 in mg/dL has both a value and an alternative. */
export function parseGlucoseEntry(text: string, unit: GlucoseUnit): GlucoseEntry {
  const value = parseDecimal(text);
  const otherUnit = unit === 'mg/dL' ? 'mmol/L' : 'mg/dL';
  const valueMgDl = convertIfAccepted(value, unit);
  const otherValueMgDl = convertIfAccepted(value, otherUnit);
  const isAlternativeLikely = otherValueMgDl !== null && (valueMgDl === null || unit === 'mg/dL');
  return {
    valueMgDl,
    alternative: isAlternativeLikely ? { unit: otherUnit, valueMgDl: otherValueMgDl } : null,
  };
}

export function getGlucoseEntryError(text: string, unit: GlucoseUnit): string | undefined {
  const { valueMgDl, alternative } = parseGlucoseEntry(text, unit);
  if (valueMgDl !== null) return undefined;
  const rangeMessage = `Enter ${formatNumber(MIN_ENTRIES[unit])} to ${formatGlucoseValue(MAX_GLUCOSE_MG_DL, unit)} ${unit}`;
  if (!alternative) return rangeMessage;
  return `${text.trim()} looks like ${alternative.unit}. ${rangeMessage}, or change the unit.`;
}
