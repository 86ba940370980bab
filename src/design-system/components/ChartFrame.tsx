import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { spacing } from '../tokens/layout';

/** The padding of the screen and of the card, on both sides. */
const HORIZONTAL_PADDING = 4 * spacing.lg;

interface ChartFrameProps {
  /** Replaces the whole chart for screen readers. */
  summary: string;
  height: number;
  children: (width: number) => ReactNode;
}

/** Gives a chart its width, assuming a full-width card until the first layout. */
export function ChartFrame({ summary, height, children }: ChartFrameProps): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {children(measuredWidth || windowWidth - HORIZONTAL_PADDING)}
    </View>
  );
}
