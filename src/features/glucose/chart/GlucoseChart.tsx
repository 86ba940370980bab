import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { ChartCursor, ChartFrame, ChartLabel, useColors } from '@/design-system';
import type { TimeRange } from '@/domain/dates';
import type { GlucoseSample, GlucoseUnit } from '@/domain/glucose';
import type { Meal } from '@/domain/meal';

import { createChartScale } from './chartScale';
import { describeChart } from './chartSummary';
import { DotLabels } from './DotLabels';
import { GlucoseTrace, PLOT_INSET, TargetBand } from './GlucoseTrace';
import { MealMarkers } from './MealMarkers';
import { ReadingCursor } from './ReadingCursor';
import { listValueTicks } from './valueTicks';

const MINIMUM_DOMAIN = { minMgDl: 50, maxMgDl: 200 };
const MARGIN = { top: 36, right: 36, bottom: 24 };
const VALUE_LABEL_OFFSET = 10;
const TIME_LABEL_OFFSET = 16;

interface GlucoseChartProps {
  range: TimeRange;
  samples: readonly GlucoseSample[];
  meals: readonly Meal[];
  highlightedMealId?: string;
  timeTicks: { time: Date; label: string }[];
  unit: GlucoseUnit;
  height: number;
}

function ChartLayers({
  range,
  samples,
  meals,
  highlightedMealId,
  timeTicks,
  unit,
  height,
  width,
}: GlucoseChartProps & { width: number }): ReactNode {
  const colors = useColors();
  const area = {
    left: PLOT_INSET,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: height - MARGIN.bottom,
  };
  const scale = createChartScale({ area, range, samples, minimumDomain: MINIMUM_DOMAIN });
  const valueTicks = listValueTicks(samples, scale, unit);

  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <TargetBand scale={scale} />
        {valueTicks
          .filter((tick) => tick.hasGridLine)
          .map(({ y }) => (
            <Line key={y} x2={scale.right + PLOT_INSET} y1={y} y2={y} stroke={colors.divider} />
          ))}
      </Svg>
      <MealMarkers
        meals={meals}
        highlightedMealId={highlightedMealId}
        scale={scale}
        chartWidth={width}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <GlucoseTrace samples={samples} scale={scale} />
      </Svg>
      <DotLabels samples={samples} meals={meals} scale={scale} unit={unit} />
      {valueTicks.map(({ y, label }) => (
        <ChartLabel key={y} x={scale.right + VALUE_LABEL_OFFSET} y={y} align="left">
          {label}
        </ChartLabel>
      ))}
      {timeTicks.map(({ time, label }, index) => (
        <ChartLabel
          key={index}
          x={index === 0 ? 0 : scale.getX(time)}
          y={scale.bottom + TIME_LABEL_OFFSET}
          align={index === 0 ? 'left' : 'center'}
        >
          {label}
        </ChartLabel>
      ))}
      <ChartCursor key={range.start.getTime()}>
        {(touchX) => (
          <ReadingCursor
            touchX={touchX}
            samples={samples}
            unit={unit}
            scale={scale}
            chartWidth={width}
          />
        )}
      </ChartCursor>
    </>
  );
}

/** Glucose over `range`, with the target band and meal markers. Touching it shows a reading. */
export function GlucoseChart(props: GlucoseChartProps): ReactNode {
  return (
    <ChartFrame
      summary={describeChart(props.samples, props.meals, props.unit)}
      height={props.height}
    >
      {(width) => <ChartLayers {...props} width={width} />}
    </ChartFrame>
  );
}
