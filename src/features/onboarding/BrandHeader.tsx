import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo, spacing, Text, useIsCompactWindow } from '@/design-system';

export function BrandHeader({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  const isCompact = useIsCompactWindow();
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
