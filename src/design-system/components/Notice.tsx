import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../theme/ColorSchemeContext';
import { radius, spacing } from '../tokens/layout';
import { type Tone, tones } from '../tokens/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** A notice in one of these tones is also announced. */
const ICONS_BY_STATUS_TONE: Partial<Record<Tone, IconName>> = {
  success: 'check',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** The actions wrap under the message when they would leave it less than this width. */
const MIN_MESSAGE_WIDTH = 160;

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; accessibilityLabel?: string; onPress: () => void }[];
}

export function Notice({ message, tone = 'plain', icon, actions }: NoticeProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { background, foreground } = tones[tone];
  const statusIcon = ICONS_BY_STATUS_TONE[tone];
  useAnnouncement(statusIcon ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon ?? statusIcon ?? 'information-outline'} size={20} color={foreground} />
        <Text role="alert" variant="bodySmall" color={foreground} style={styles.message}>
          {message}
        </Text>
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <TextButton key={action.label} {...action} color={foreground} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.control,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  message: { flex: 1 },
  // The touch areas are taller than their labels, so they extend into the padding.
  actions: { flexDirection: 'row', gap: spacing.xs, marginVertical: -spacing.md },
});
