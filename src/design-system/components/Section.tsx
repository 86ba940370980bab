import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/layout';
import { Badge } from './Badge';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown at the right of the title. */
  detail?: string;
  /** Marks the content as needing a check. */
  warning?: string;
  children?: ReactNode;
}

export function Section({ title, detail, warning, children }: SectionProps): ReactNode {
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
        {warning !== undefined && <Badge tone="warning" label={warning} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
