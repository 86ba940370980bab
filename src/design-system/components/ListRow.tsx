import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import type { ColorName } from '../tokens/colors';
import { spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { Text } from './Text';

export const MAX_ROW_FONT_SCALE = 1.6;
/** `leading` is hidden when the window is narrower than this times the font scale. */
const MIN_WIDTH_WITH_LEADING = 190;

interface ListRowProps {
  title: string;
  titleVariant?: 'body' | 'label';
  titleColor?: ColorName;
  titleBadge?: ReactNode;
  subtitle?: string;
  /** Shown after the subtitle. */
  badges?: ReactNode;
  /** A decorative icon or tile. */
  leading?: ReactNode;
  /** The row's current choice, shown at the right. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  /** Replaces the row's text for screen readers. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleVariant = 'body',
  titleColor,
  titleBadge,
  subtitle,
  badges,
  leading,
  value,
  trailing,
  hasChevron = false,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const content = (
    <>
      {width >= MIN_WIDTH_WITH_LEADING * fontScale && leading}
      <View style={styles.textColumn}>
        <View style={styles.textRow}>
          <Text
            variant={titleVariant}
            color={titleColor}
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            style={styles.text}
          >
            {title}
          </Text>
          {titleBadge}
        </View>
        {subtitle !== undefined && (
          <View style={styles.textRow}>
            <Text variant="bodySmall" color="textSecondary" style={styles.text}>
              {subtitle}
            </Text>
            {badges}
          </View>
        )}
      </View>
      {value !== undefined && (
        <Text
          variant="label"
          color={onPress ? 'link' : 'textSecondary'}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  textColumn: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xxs,
  },
  text: { flexShrink: 1 },
  value: { maxWidth: '60%', paddingVertical: spacing.md },
}));
