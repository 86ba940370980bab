import type { ReactNode } from 'react';

import { ChartLabel } from '@/design-system/components/ChartLabel';
import { formatReadingValue, type GlucoseSample, type GlucoseUnit } from '@/domain/glucose';
import type { Meal } from '@/domain/meal';

import type { ChartScale } from './chartScale';

const MAX_SAMPLE_COUNT = 8;
/** The area around a dot that its label may take. */
const CLEARANCE = { x: 40, y: 24 };
const HALF_LABEL_WIDTH = 14;
const SIDE_OFFSET = 7;
const VERTICAL_OFFSET = 13;

interface DotLabelsProps {
  samples: readonly GlucoseSample[];
  meals: readonly Meal[];
  scale: ChartScale;
  unit: GlucoseUnit;
}

/** Writes the values of a few meter readings at their dots, clear of other dots and of meal lines. */
export function DotLabels({ samples, meals, scale, unit }: DotLabelsProps): ReactNode {
  if (samples.length > MAX_SAMPLE_COUNT) return null;
  const dots = samples.map((sample) => ({
    sample,
    x: scale.getX(sample.takenAt),
    y: scale.getY(sample.valueMgDl),
  }));

  return dots.map(({ sample, x, y }, index) => {
    const isCrowded = dots.some(
      (dot) =>
        dot.sample !== sample &&
        Math.abs(dot.x - x) < CLEARANCE.x &&
        Math.abs(dot.y - y) < CLEARANCE.y,
    );
    if (isCrowded || sample.deviceKind !== 'meter') return null;

    const mealX = meals
      .map((meal) => scale.getX(meal.eatenAt))
      .find((lineX) => Math.abs(lineX - x) < HALF_LABEL_WIDTH);
    const isAtTop = y - VERTICAL_OFFSET < scale.top;
    const position =
      mealX === undefined
        ? { x: Math.min(x, scale.right - SIDE_OFFSET), y: y + (isAtTop ? 1 : -1) * VERTICAL_OFFSET }
        : { x: Math.min(x, mealX) - SIDE_OFFSET, y, align: 'right' as const };
    return (
      <ChartLabel key={index} {...position} variant="badge" color="glucose">
        {formatReadingValue(sample, unit)}
      </ChartLabel>
    );
  });
}
