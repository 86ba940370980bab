import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ColorName } from '../tokens/colors';
import { Text } from './Text';

/** Chart labels have fixed positions, so they grow less than other text. */
export const MAX_CHART_FONT_SCALE = 1.2;

const WIDTH = 88;
const HALF_LINE_HEIGHT = 8;
const OFFSETS = { left: 0, center: WIDTH / 2, right: WIDTH };

export function useChartFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_CHART_FONT_SCALE);
}

interface ChartLabelProps {
  /** The position of the edge or center that `align` names. */
  x: number;
  /** The vertical center. */
  y: number;
  align?: keyof typeof OFFSETS;
  variant?: 'caption' | 'badge';
  color?: ColorName;
  children: string;
}

/** Text at a position in a `ChartFrame`. */
export function ChartLabel({
  x,
  y,
  align = 'center',
  variant = 'caption',
  color = 'textSecondary',
  children,
}: ChartLabelProps): ReactNode {
  return (
    <Text
      aria-hidden
      variant={variant}
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      style={{
        position: 'absolute',
        left: x - OFFSETS[align],
        top: y - HALF_LINE_HEIGHT,
        width: WIDTH,
        textAlign: align,
      }}
    >
      {children}
    </Text>
  );
}
