import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing } from '../tokens/layout';
import { spring } from '../tokens/motion';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const widthPercent = 100 / options.length;
  const leftPercent = widthPercent * options.findIndex((option) => option.value === value);
  const indicatorPosition = useAnimatedStyle(() => ({
    left: withSpring(`${leftPercent}%` as const, spring.slide),
  }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.indicator, { width: `${widthPercent}%` }, indicatorPosition]}>
        <View style={styles.indicatorFill} />
      </Animated.View>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
        >
          <Text
            variant="labelSmall"
            color={option.value === value ? 'link' : 'textSecondary'}
            align="center"
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.surfaceInset },
  indicator: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  indicatorFill: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.surfaceRaised },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
}));
