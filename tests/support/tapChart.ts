import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

export const CHART_WIDTH = 280;

/** Lays the screen's chart out at `CHART_WIDTH`, and taps it at `x`. */
export async function tapChart(x) {
  const chart = await screen.findByRole('img', { name: /chart/ });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  const tap = createGestureController('chart-tap');
  await act(async () => {
    tap.begin({ x });
    tap.activate({ x });
    tap.end({ x });
  });
}
