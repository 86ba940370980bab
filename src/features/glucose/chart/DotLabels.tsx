import type { ReactNode } from 'react';

import { ChartLabel } from '@/design-system';
import { formatReadingValue, type GlucoseSample, type GlucoseUnit } from '@/domain/glucose';
import type { Meal } from '@/domain/meal';

import type { ChartScale } from './chartScale';

const MAX_SAMPLE_COUNT = 8;
const LABEL_OFFSET = 8;
const LABEL_WIDTH = 36;
/** The labels of dots that are closer than this could overlap. */
const CLEARANCE = { x: 2 * LABEL_WIDTH, y: 12 };

interface DotLabelsProps {
  samples: readonly GlucoseSample[];
  meals: readonly Meal[];
  scale: ChartScale;
  unit: GlucoseUnit;
}

/** Writes the values of a few meter readings beside their dots, where there is room. */
export function DotLabels({ samples, meals, scale, unit }: DotLabelsProps): ReactNode {
  if (samples.length > MAX_SAMPLE_COUNT) return null;
  const dots = samples.map((sample) => ({
    sample,
    x: scale.getX(sample.takenAt),
    y: scale.getY(sample.valueMgDl),
  }));

  const lineXs = [scale.left, ...meals.map((meal) => scale.getX(meal.eatenAt))];

  return dots.map(({ sample, x, y }, index) => {
    const isCrowded = dots.some(
      (dot) =>
        dot.sample !== sample &&
        Math.abs(dot.x - x) < CLEARANCE.x &&
        Math.abs(dot.y - y) < CLEARANCE.y,
    );
    if (isCrowded || sample.deviceKind !== 'meter') return null;

    const isLeftBlocked = lineXs.some((lineX) => lineX <= x && x - lineX < LABEL_WIDTH);
    const isAtRight = isLeftBlocked && x + LABEL_WIDTH <= scale.right;
    return (
      <ChartLabel
        key={index}
        x={x + (isAtRight ? LABEL_OFFSET : -LABEL_OFFSET)}
        y={y}
        align={isAtRight ? 'left' : 'right'}
        variant="badge"
        color="glucose"
      >
        {formatReadingValue(sample, unit)}
      </ChartLabel>
    );
  });
}
