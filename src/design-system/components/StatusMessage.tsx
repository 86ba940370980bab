import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsCompactWindow } from '../hooks/useIsCompactWindow';
import { useColors } from '../theme/ColorSchemeContext';
import { radius, spacing } from '../tokens/layout';
import { type Tone, tones } from '../tokens/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusMessageProps {
  icon: IconName | 'spinner';
  title: string;
  message?: string;
  tone?: Tone;
}

/** An empty, loading or error state, centered in the free space. */
export function StatusMessage({
  icon,
  title,
  message,
  tone = 'brand',
}: StatusMessageProps): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompactWindow();
  const { background, foreground } = tones[tone];
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.circle,
          isCompact && styles.compactCircle,
          { backgroundColor: colors[background] },
        ]}
      >
        {icon === 'spinner' ? (
          <ActivityIndicator size="large" color={colors[foreground]} />
        ) : (
          <Icon name={icon} size={isCompact ? 30 : 42} color={foreground} />
        )}
      </View>
      <Text role="heading" variant="titleSmall" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  circle: {
    width: 104,
    height: 104,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  compactCircle: { width: 64, height: 64, marginBottom: 0 },
});
