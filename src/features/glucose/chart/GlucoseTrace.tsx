import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { type ColorName, useColors } from '@/design-system';
import type { GlucoseSample } from '@/domain/glucose';
import { TARGET_MAX_MG_DL, TARGET_MIN_MG_DL } from '@/domain/glucoseBands';

import type { ChartScale } from './chartScale';
import { buildTrace } from './trace';

/** The space that a plot area needs around it, so that dots at its edges are whole. */
export const PLOT_INSET = 4;

const DOT_RADIUS = 3.5;
const BAND_CORNER_RADIUS = 6;

interface LayerProps {
  scale: ChartScale;
  color?: ColorName;
}

export function TargetBand({ scale, color = 'glucoseBand' }: LayerProps): ReactNode {
  const colors = useColors();
  const top = scale.getY(TARGET_MAX_MG_DL);
  return (
    <Rect
      x={scale.left - PLOT_INSET}
      y={top}
      width={scale.right - scale.left + 2 * PLOT_INSET}
      height={scale.getY(TARGET_MIN_MG_DL) - top}
      rx={BAND_CORNER_RADIUS}
      fill={colors[color]}
    />
  );
}

export function GlucoseTrace({
  samples,
  scale,
  color = 'glucose',
}: LayerProps & { samples: readonly GlucoseSample[] }): ReactNode {
  const colors = useColors();
  const { path, dotSamples } = buildTrace(samples, scale);
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {dotSamples.map(({ takenAt, valueMgDl, sensorLimitFlag }) => (
        <Circle
          key={`${takenAt} ${valueMgDl}`}
          cx={scale.getX(takenAt)}
          cy={scale.getY(valueMgDl)}
          r={DOT_RADIUS}
          fill={colors[sensorLimitFlag ? 'warning' : color]}
        />
      ))}
    </>
  );
}
