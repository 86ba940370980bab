import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Follows the label and is never truncated. */
  detail?: string;
  icon?: IconName;
  /** When set, the chip is one option of a single choice; otherwise it is an action. */
  isSelected?: boolean;
  /** Gives the chip the page color, so that it is visible on a card. */
  isOnCard?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  detail,
  icon,
  isSelected,
  isOnCard,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onSelected' : 'text';
  const leadingIcon = isSelected ? 'check' : icon;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? (detail ? `${label}, ${detail}` : label)}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            isOnCard && styles.onCard,
            isSelected && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          {leadingIcon && <Icon name={leadingIcon} size={15} color={color} />}
          <Text variant="labelSmall" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          {detail !== undefined && <Text variant="labelSmall" color={color}>{`· ${detail}`}</Text>}
        </View>
      )}
    </Pressable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

/** Scrolls one line of chips from screen edge to screen edge. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  onCard: { backgroundColor: colors.background },
  selected: { backgroundColor: colors.selected },
  pressed: { backgroundColor: colors.surfacePressed },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: 6, paddingHorizontal: spacing.lg },
}));
