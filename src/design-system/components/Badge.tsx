import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ColorSchemeContext';
import { radius, spacing } from '../tokens/layout';
import { type Tone, tones } from '../tokens/tones';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].background] }]}>
      <Text variant="badge" color={tones[tone].foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
