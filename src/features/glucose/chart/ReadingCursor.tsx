import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { ChartTooltip, MIN_TOUCH_SIZE, useColors } from '@/design-system';
import type { GlucoseSample, GlucoseUnit } from '@/domain/glucose';
import { findNearestSample } from '@/domain/glucoseSearch';

import { describeReading } from '../readingLabels';
import type { ChartScale } from './chartScale';

const DOT_RADIUS = 5;

interface ReadingCursorProps {
  touchX: number;
  samples: readonly GlucoseSample[];
  unit: GlucoseUnit;
  scale: ChartScale;
  chartWidth: number;
}

/** Marks the sample under the finger. In a gap it says that there is none. */
export function ReadingCursor({
  touchX,
  samples,
  unit,
  scale,
  chartWidth,
}: ReadingCursorProps): ReactNode {
  const colors = useColors();
  const plotX = Math.min(Math.max(touchX, scale.left), scale.right);
  const time = scale.getTime(plotX);
  const toleranceMs = scale.getTime(plotX + MIN_TOUCH_SIZE / 2).getTime() - time.getTime();
  const sample = findNearestSample(samples, time, toleranceMs);
  const x = sample ? scale.getX(sample.takenAt) : plotX;

  return (
    <>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line x1={x} x2={x} y1={0} y2={scale.bottom} stroke={colors.text} />
        {sample && (
          <Circle
            cx={x}
            cy={scale.getY(sample.valueMgDl)}
            r={DOT_RADIUS}
            fill={colors.surface}
            stroke={colors.glucose}
            strokeWidth={2.5}
          />
        )}
      </Svg>
      <ChartTooltip x={x} chartWidth={chartWidth}>
        {sample ? describeReading(sample, unit) : 'No reading'}
      </ChartTooltip>
    </>
  );
}
