import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown at the right of the title. */
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="labelSmall" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="labelSmall" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
});
