import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';

import { useColors } from '@/design-system';
import type { TimeRange } from '@/domain/dates';
import type { GlucoseSample } from '@/domain/glucose';

import { createChartScale, type ValueDomain } from './chartScale';
import { GlucoseTrace, PLOT_INSET, TargetBand } from './GlucoseTrace';

const HEIGHT = 52;

interface SparklineProps {
  range: TimeRange;
  samples: readonly GlucoseSample[];
  minimumDomain: ValueDomain;
  width: number;
  mealTime?: string;
  isMuted?: boolean;
}

/** A small chart without axes. The text beside it states its values. */
export function Sparkline({
  width,
  mealTime,
  isMuted = false,
  ...data
}: SparklineProps): ReactNode {
  const colors = useColors();
  const area = {
    left: PLOT_INSET,
    right: width - PLOT_INSET,
    top: PLOT_INSET,
    bottom: HEIGHT - PLOT_INSET,
  };
  const scale = createChartScale({ ...data, area });
  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      <TargetBand scale={scale} color={isMuted ? 'background' : undefined} />
      {mealTime !== undefined && (
        <Line
          x1={scale.getX(mealTime)}
          x2={scale.getX(mealTime)}
          y1={scale.top}
          y2={scale.bottom}
          stroke={colors.carbs}
          strokeDasharray={[2, 3]}
        />
      )}
      <GlucoseTrace samples={data.samples} scale={scale} color={isMuted ? 'outline' : undefined} />
    </Svg>
  );
}
