import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** For a footer's error notice: a small phone has no room for it, the keyboard and a field. */
export function HiddenWithKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { isVisible } = useKeyboardState();
  return isVisible ? null : children;
}
