import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../tokens/layout';

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCardCell>
      ))}
    </View>
  );
}

interface ListCardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `ListCard`. Virtualized lists render these directly. */
export function ListCardCell({ isFirst, isLast, children }: ListCardCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
}));
