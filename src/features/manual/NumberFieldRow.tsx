import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberField, spacing, Text } from '@/design-system';

/** Labeled number fields side by side on a card. */
export function NumberFieldRow({
  fields,
}: {
  fields: ComponentProps<typeof NumberField>[];
}): ReactNode {
  return (
    <View style={styles.row}>
      {fields.map((field) => (
        <View key={field.label} style={styles.column}>
          <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.2} aria-hidden>
            {field.label}
          </Text>
          <NumberField {...field} isOnCard />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
});
