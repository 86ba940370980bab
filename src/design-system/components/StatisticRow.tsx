import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/layout';
import { Quantity } from './Quantity';
import { Text } from './Text';

export interface Statistic {
  label: string;
  value: string | null;
  unit?: string;
  caption?: string;
}

/** Labeled numbers side by side. */
export function StatisticRow({ statistics }: { statistics: Statistic[] }): ReactNode {
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, unit, caption }) => (
        <View key={label} accessible style={styles.column}>
          <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
          <Quantity value={value} unit={unit} />
          {caption !== undefined && (
            <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {caption}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
