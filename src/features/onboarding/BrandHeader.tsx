import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo, spacing, Text } from '@/design-system';

const COMPACT_WINDOW_HEIGHT = 700;

export function BrandHeader({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  // On a small phone the logo would push the disclaimer and the form off the screen.
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={styles.header}>
      {!isCompact && (
        <View style={styles.logo}>
          <Logo />
        </View>
      )}
      <Text role="heading" variant={isCompact ? 'title' : 'titleLarge'}>
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.xs },
  logo: { paddingTop: spacing.xxl, paddingBottom: spacing.md },
});
