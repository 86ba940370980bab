import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../tokens/layout';
import { Text } from './Text';

/** The explanation under a card or field. */
export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="bodySmall" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
