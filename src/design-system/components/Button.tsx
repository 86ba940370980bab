import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { useColors } from '../theme/ColorSchemeContext';
import type { ColorName } from '../tokens/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ButtonPalette {
  fill?: ColorName;
  pressedFill: ColorName;
  label: ColorName;
}

const palettes = {
  primary: { fill: 'primary', pressedFill: 'primaryPressed', label: 'onPrimary' },
  secondary: { fill: 'secondary', pressedFill: 'secondaryPressed', label: 'text' },
  text: { pressedFill: 'surfacePressed', label: 'link' },
  destructiveFilled: { fill: 'danger', pressedFill: 'onDangerTint', label: 'onPrimary' },
  destructive: { pressedFill: 'dangerTint', label: 'danger' },
} satisfies Record<string, ButtonPalette>;

function getDisabledPalette(palette: ButtonPalette): ButtonPalette {
  return palette.fill === 'primary'
    ? { ...palette, fill: 'primaryDisabled', label: 'onPrimaryDisabled' }
    : { ...palette, fill: palette.fill && 'surfacePressed', label: 'textDisabled' };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof palettes;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const palette: ButtonPalette = isDisabled
    ? getDisabledPalette(palettes[variant])
    : palettes[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        palette.fill && [styles.filled, { backgroundColor: colors[palette.fill] }],
        pressed && { backgroundColor: colors[palette.pressedFill] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[palette.label]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={20} color={palette.label} />}
          <Text
            variant={palette.fill ? 'labelLarge' : 'label'}
            color={palette.label}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  filled: { minHeight: 56 },
  label: { flexShrink: 1 },
});
