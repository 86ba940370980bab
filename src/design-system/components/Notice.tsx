import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ColorSchemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../tokens/layout';
import { type Tone, tones } from '../tokens/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; accessibilityLabel?: string; onPress: () => void }[];
}

export function Notice({
  message,
  tone = 'plain',
  icon = 'information-outline',
  actions = [],
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Text
        role="alert"
        aria-live="polite"
        variant="bodySmall"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {actions.map((action) => (
        <TextButton key={action.label} {...action} color={foreground} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.field,
  },
  message: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
});
