import { convertToMgDl, MAX_GLUCOSE_MG_DL, MIN_GLUCOSE_MG_DL } from '@/domain/glucose';
import { roundToOneDecimal } from '@/domain/numbers';

import type { FileUnit, Measurement } from './types';

const MG_DL_PER_G_L = 100;
export const MAX_MMOL_L = 33.4;
const MAX_USUAL_G_L = 3.5;
/** Typing errors and sensor error codes may make up this share of a file's values. */
const MAX_OUTLIER_SHARE = 0.25;

export function convertAmountToMgDl(amount: number, unit: FileUnit): number {
  return unit === 'g/L' ? roundToOneDecimal(amount * MG_DL_PER_G_L) : convertToMgDl(amount, unit);
}

/** Returns the only unit in which `amounts` are plausible glucose values, or null. */
function inferUnit(amounts: number[]): FileUnit | null {
  const countInRange = (min: number, max: number): number =>
    amounts.filter((amount) => amount >= min && amount < max).length;
  const lowCount = countInRange(Number.MIN_VALUE, MIN_GLUCOSE_MG_DL);
  const overlapCount = countInRange(MIN_GLUCOSE_MG_DL, MAX_MMOL_L);
  const highCount = countInRange(MAX_MMOL_L, MAX_GLUCOSE_MG_DL + 1);

  // Among values of both scales, 25 could be a severe low or a severe high.
  const maxOutlierCount = overlapCount > 0 ? 0 : (lowCount + highCount) * MAX_OUTLIER_SHARE;
  if (highCount > overlapCount && lowCount <= maxOutlierCount) return 'mg/dL';
  const couldBeGramsPerLiter =
    countInRange(Number.MIN_VALUE, MAX_USUAL_G_L) >
    (lowCount + overlapCount) * (1 - MAX_OUTLIER_SHARE);
  return lowCount > 0 && highCount <= maxOutlierCount && !couldBeGramsPerLiter ? 'mmol/L' : null;
}

function isContradicted(statedUnit: FileUnit, amounts: number[]): boolean {
  if (statedUnit !== 'mg/dL') {
    return amounts.every((amount) => amount >= MIN_GLUCOSE_MG_DL) && inferUnit(amounts) === 'mg/dL';
  }
  return amounts.every((amount) => amount < MAX_MMOL_L) && inferUnit(amounts) === 'mmol/L';
}

/**
 * Maps each stated unit, and null for values without one, to the unit in which to read it.
 * Returns null if the values fit no single unit, or only another than the stated one.
 */
export function resolveUnits(
  measurements: Measurement[],
  chosenUnit: FileUnit | undefined,
): Map<FileUnit | null, FileUnit> | null {
  const amountsByUnit = new Map<FileUnit | null, number[]>();
  for (const { value } of measurements) {
    if (value.amount === null) continue;
    if (!amountsByUnit.has(value.unit)) amountsByUnit.set(value.unit, []);
    amountsByUnit.get(value.unit)?.push(value.amount);
  }

  const units = new Map<FileUnit | null, FileUnit>();
  for (const [statedUnit, amounts] of amountsByUnit) {
    const plausibleUnit = statedUnit && !isContradicted(statedUnit, amounts) ? statedUnit : null;
    const detectedUnit = statedUnit ? plausibleUnit : inferUnit(amounts);
    // One choice cannot be right for a file that states different units in different rows.
    const unit = (amountsByUnit.size > 1 ? plausibleUnit : null) ?? chosenUnit ?? detectedUnit;
    if (!unit) return null;
    units.set(statedUnit, unit);
  }
  return units;
}
