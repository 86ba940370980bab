import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

/** True on a small phone, where full-size decoration would push content off the screen. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
