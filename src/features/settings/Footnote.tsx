import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, Text } from '@/design-system';

/** The explanation under a card. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="bodySmall" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
