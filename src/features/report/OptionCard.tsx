import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  createThemedStyles,
  Icon,
  type IconName,
  PRESSED_OPACITY,
  radius,
  spacing,
  Text,
} from '@/design-system';
import { useHaptics } from '@/hooks/useHaptics';

interface OptionCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A checkbox in the form of a card. */
export function OptionCard({
  icon,
  title,
  subtitle,
  isChecked,
  onChange,
}: OptionCardProps): ReactNode {
  const styles = useStyles();
  const playHaptic = useHaptics();
  return (
    <Pressable
      role="checkbox"
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      style={({ pressed }) => [styles.card, isChecked && styles.checked, pressed && styles.pressed]}
    >
      <Icon name={icon} color={isChecked ? 'onSelected' : 'textSecondary'} />
      <View style={styles.textColumn}>
        <Text variant="label" color={isChecked ? 'onSelected' : 'text'}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? 'onSelected' : 'outline'}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.selected },
  pressed: { opacity: PRESSED_OPACITY },
  textColumn: { flex: 1 },
}));
