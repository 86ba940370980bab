import {
  convertToMgDl,
  formatGlucoseValue,
  formatReadingValue,
  type GlucoseSample,
  type GlucoseUnit,
} from '@/domain/glucose';
import { TARGET_MAX_MG_DL, TARGET_MIN_MG_DL } from '@/domain/glucoseBands';

import type { ChartScale } from './chartScale';

const GRID_VALUES = { 'mg/dL': [250, 350, 450], 'mmol/L': [15, 20, 25] };
const MIN_TICK_DISTANCE = 11;

export interface ValueTick {
  y: number;
  label: string;
  hasGridLine: boolean;
}

/** Lists the labels of the value axis. A tick that would overlap a more important one is left out. */
export function listValueTicks(
  samples: readonly GlucoseSample[],
  scale: ChartScale,
  unit: GlucoseUnit,
): ValueTick[] {
  const createTick = (valueMgDl: number): ValueTick => ({
    y: scale.getY(valueMgDl),
    label: formatGlucoseValue(valueMgDl, unit),
    hasGridLine: valueMgDl < TARGET_MIN_MG_DL || valueMgDl > TARGET_MAX_MG_DL,
  });
  const candidates = [
    ...samples
      .filter((sample) => sample.sensorLimitFlag !== null)
      .map((sample) => ({
        ...createTick(sample.valueMgDl),
        label: formatReadingValue(sample, unit),
      })),
    ...[TARGET_MIN_MG_DL, TARGET_MAX_MG_DL].map(createTick),
    ...GRID_VALUES[unit].map((value) => createTick(convertToMgDl(value, unit))),
  ];

  const ticks: ValueTick[] = [];
  for (const candidate of candidates) {
    const hasSpace = ticks.every((tick) => Math.abs(tick.y - candidate.y) >= MIN_TICK_DISTANCE);
    if (hasSpace && Math.round(candidate.y) >= scale.top) ticks.push(candidate);
  }
  return ticks;
}
