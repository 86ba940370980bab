import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import {
  createThemedStyles,
  durationMs,
  Icon,
  type IconName,
  radius,
  spacing,
  spring,
  Text,
} from '@/design-system';

const PRESSED_SCALE = 0.92;

interface InputMethodButtonProps {
  icon: IconName;
  label: string;
  isPrimary: boolean;
  onPress: () => void;
}

export function InputMethodButton({
  icon,
  label,
  isPrimary,
  onPress,
}: InputMethodButtonProps): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: durationMs.press }))}
      onPressOut={() => scale.set(withSpring(1, spring.release))}
      style={styles.touchArea}
    >
      <Animated.View style={[styles.button, isPrimary && styles.primary, scaleStyle]}>
        <Icon name={icon} size={26} color={isPrimary ? 'onPrimary' : 'link'} />
        <Text
          variant="labelSmall"
          color={isPrimary ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
        >
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { flex: 1 },
  button: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 14,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 2px rgba(28, 28, 26, 0.06)',
  },
  primary: { backgroundColor: colors.primary },
}));
