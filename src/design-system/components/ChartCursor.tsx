import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../tokens/layout';
import { MAX_CHART_FONT_SCALE } from './ChartLabel';
import { Text } from './Text';

const HIDE_DELAY_MS = 4000;
const LONG_PRESS_DURATION_MS = 200;
const DRAG_THRESHOLD = 8;

/**
 * An overlay that renders `children` at the x coordinate of a tap, a long press or a horizontal
 * drag. A vertical drag is left to the scroll view.
 */
export function ChartCursor({ children }: { children: (x: number) => ReactNode }): ReactNode {
  const [touch, setTouch] = useState<{ x: number; isReleased: boolean } | null>(null);
  const moveCursor = ({ x }: { x: number }): void => setTouch({ x, isReleased: false });
  const releaseCursor = (): void =>
    setTouch((current) => current && { x: current.x, isReleased: true });

  // The worklets Babel plugin rejects a spread in a gesture's configuration.
  const tap = useTapGesture({
    runOnJS: true,
    testID: 'chart-tap',
    maxDistance: DRAG_THRESHOLD,
    onActivate: moveCursor,
    onDeactivate: releaseCursor,
  });
  const longPress = useLongPressGesture({
    runOnJS: true,
    minDuration: LONG_PRESS_DURATION_MS,
    onActivate: moveCursor,
    onDeactivate: releaseCursor,
  });
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: moveCursor,
    onDeactivate: releaseCursor,
  });
  const gesture = useSimultaneousGestures(tap, longPress, pan);

  useEffect(() => {
    if (!touch?.isReleased) return;
    const timer = setTimeout(() => setTouch(null), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, { pointerEvents: 'box-only' }]}>
        {touch && children(touch.x)}
      </View>
    </GestureDetector>
  );
}

interface ChartTooltipProps {
  x: number;
  chartWidth: number;
  children: string;
}

/** Covers the top of the chart with a label that spans `x` and stays inside the chart. */
export function ChartTooltip({ x, chartWidth, children }: ChartTooltipProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: x }} />
      <View style={styles.tooltip}>
        <Text variant="labelSmall" color="surface" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
          {children}
        </Text>
      </View>
      <View style={{ flexGrow: chartWidth - x }} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radius.field,
    backgroundColor: colors.text,
  },
}));
