import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import {
  ChartCursor,
  ChartFrame,
  ChartLabel,
  ChartTooltip,
  radius,
  spacing,
  useChartFontScale,
  useColors,
} from '@/design-system';
import type { DayTotal } from '@/domain/dailyCarbs';
import { formatNumber } from '@/domain/numbers';

import { type BarLayout, BASELINE_Y, CHART_HEIGHT, layOutBars } from './barLayout';
import { buildCarbBars, type CarbBar, describeBar, describeBars, listDateTicks } from './carbBars';

const VALUE_LABEL_OFFSET = 10;
const DATE_LABEL_OFFSET = 16;

interface LayerProps {
  bars: CarbBar[];
  layout: BarLayout;
}

function Bars({ bars, layout }: LayerProps): ReactNode {
  const colors = useColors();
  const { plotWidth, barWidth, hasValueLabels, gridValuesG, getCenterX, getY } = layout;
  return (
    <Svg width={plotWidth} height={CHART_HEIGHT}>
      {gridValuesG.map(getY).map((y) => (
        <Line key={y} x2={plotWidth} y1={y} y2={y} stroke={colors.divider} />
      ))}
      {bars.map(({ carbsG, isToday }, index) =>
        carbsG === null ? (
          !hasValueLabels && (
            <Circle
              key={index}
              cx={getCenterX(index)}
              cy={BASELINE_Y - 1}
              r={1}
              fill={colors.textDisabled}
            />
          )
        ) : (
          <Rect
            key={index}
            x={getCenterX(index) - barWidth / 2}
            y={getY(carbsG)}
            width={barWidth}
            height={BASELINE_Y - getY(carbsG)}
            rx={Math.min(radius.bar, barWidth / 2)}
            fill={isToday ? colors.carbs : colors.carbsMuted}
          />
        ),
      )}
    </Svg>
  );
}

function Labels({ bars, layout, dayCount }: LayerProps & { dayCount: number }): ReactNode {
  const { plotWidth, hasValueLabels, gridValuesG, getCenterX, getY } = layout;
  return (
    <>
      {hasValueLabels &&
        bars.map(({ carbsG }, index) => (
          <ChartLabel key={index} x={getCenterX(index)} y={getY(carbsG ?? 0) - VALUE_LABEL_OFFSET}>
            {carbsG === null ? '–' : formatNumber(Math.round(carbsG))}
          </ChartLabel>
        ))}
      {gridValuesG.map((valueG) => (
        <ChartLabel key={valueG} x={plotWidth + spacing.sm} y={getY(valueG)} align="left">
          {formatNumber(valueG)}
        </ChartLabel>
      ))}
      {listDateTicks(bars, dayCount).map(({ barIndex, label, align }) => (
        <ChartLabel
          key={barIndex}
          x={{ left: 0, center: getCenterX(barIndex), right: plotWidth }[align]}
          y={BASELINE_Y + DATE_LABEL_OFFSET}
          align={align}
        >
          {label}
        </ChartLabel>
      ))}
    </>
  );
}

interface BarCursorProps extends LayerProps {
  touchX: number;
  chartWidth: number;
  now: Date;
}

function BarCursor({ bars, layout, touchX, chartWidth, now }: BarCursorProps): ReactNode {
  const colors = useColors();
  const barIndex = Math.min(Math.max(Math.floor(touchX / layout.slotWidth), 0), bars.length - 1);
  const bar = bars[barIndex];
  if (!bar) return null;
  const x = layout.getCenterX(barIndex);
  const labelHeight = layout.hasValueLabels ? 2 * VALUE_LABEL_OFFSET : 0;
  return (
    <>
      <Svg width={chartWidth} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
        <Line x1={x} x2={x} y2={layout.getY(bar.carbsG ?? 0) - labelHeight} stroke={colors.text} />
      </Svg>
      <ChartTooltip x={x} chartWidth={chartWidth}>
        {describeBar(bar, now)}
      </ChartTooltip>
    </>
  );
}

/** A bar for the carbs of each day. A day with nothing logged has no bar. */
export function CarbChart({ days, now }: { days: readonly DayTotal[]; now: Date }): ReactNode {
  const fontScale = useChartFontScale();
  const bars = buildCarbBars(days, now);

  function renderLayers(width: number): ReactNode {
    const layerProps = { bars, layout: layOutBars(bars, width, fontScale) };
    return (
      <>
        <Bars {...layerProps} />
        <Labels {...layerProps} dayCount={days.length} />
        <ChartCursor key={days.length}>
          {(touchX) => <BarCursor {...layerProps} touchX={touchX} chartWidth={width} now={now} />}
        </ChartCursor>
      </>
    );
  }

  return (
    <ChartFrame summary={describeBars(bars, now)} height={CHART_HEIGHT}>
      {renderLayers}
    </ChartFrame>
  );
}
