import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/layout';
import { MAX_ROW_FONT_SCALE } from './ListRow';
import { Text } from './Text';

/** A `ListCard` row for a native picker, which cannot shrink and so wraps under `title`. */
export function FieldRow({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Text maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>{title}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
