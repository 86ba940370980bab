import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { ColorName } from '../tokens/colors';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from '../tokens/layout';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorName;
}

/** A button as wide as its label, for headers and inline actions. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'link',
}: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
