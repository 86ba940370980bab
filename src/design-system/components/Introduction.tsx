import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../tokens/layout';
import { Text } from './Text';

/** A screen's opening paragraph, aligned with its section titles and field labels. */
export function Introduction({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text color="textSecondary" style={styles.paragraph}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
