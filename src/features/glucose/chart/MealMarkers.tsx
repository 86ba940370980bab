import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ChartLabel, useChartFontScale, useColors } from '@/design-system';
import { getFinalCarbsG } from '@/domain/carbs';
import type { Meal } from '@/domain/meal';

import type { ChartScale } from './chartScale';
import { layOutMarkers } from './markerLayout';

const LABEL_HEIGHT = 20;

interface MealMarkersProps {
  meals: readonly Meal[];
  /** When set, the other meals are muted. */
  highlightedMealId?: string;
  scale: ChartScale;
  chartWidth: number;
}

/** Curves from a label, which may have moved aside, to the meal's time, then runs down the plot. */
function buildConnectorPath(labelX: number, anchorX: number, { top, bottom }: ChartScale): string {
  const middleY = (LABEL_HEIGHT + top) / 2;
  return `M${labelX},${LABEL_HEIGHT}C${labelX},${middleY} ${anchorX},${middleY} ${anchorX},${top}V${bottom}`;
}

export function MealMarkers({
  meals,
  highlightedMealId,
  scale,
  chartWidth,
}: MealMarkersProps): ReactNode {
  const colors = useColors();
  const fontScale = useChartFontScale();
  const anchors = meals.map((meal) => ({
    x: scale.getX(meal.eatenAt),
    carbsG: getFinalCarbsG(meal),
    isMuted: highlightedMealId !== undefined && meal.id !== highlightedMealId,
  }));
  const markers = layOutMarkers(anchors, { chartWidth, fontScale });

  return (
    <>
      <Svg width={chartWidth} height={scale.bottom} style={StyleSheet.absoluteFill}>
        {markers.map((marker) => (
          <Fragment key={marker.centerX}>
            <Path
              d={marker.anchors
                .map(({ x }) => buildConnectorPath(marker.centerX, x, scale))
                .join('')}
              fill="none"
              stroke={marker.isMuted ? colors.outline : colors.carbs}
              strokeDasharray={[2, 3]}
            />
            <Rect
              x={marker.centerX - marker.width / 2}
              width={marker.width}
              height={LABEL_HEIGHT}
              rx={LABEL_HEIGHT / 2}
              fill={marker.isMuted ? colors.secondary : colors.carbsTint}
            />
          </Fragment>
        ))}
      </Svg>
      {markers.map(({ centerX, label, isMuted }) => (
        <ChartLabel
          key={centerX}
          x={centerX}
          y={LABEL_HEIGHT / 2}
          variant="badge"
          color={isMuted ? 'textSecondary' : 'carbs'}
        >
          {label}
        </ChartLabel>
      ))}
    </>
  );
}
