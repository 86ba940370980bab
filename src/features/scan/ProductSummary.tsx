import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text, TextButton } from '@/design-system';

import type { ScannedProduct } from './lookUpProduct';
import { formatProductCarbs } from './productFields';

interface ProductSummaryProps {
  product: ScannedProduct;
  /** Without it, only the name is shown. */
  onCheckLabel?: () => void;
}

export function ProductSummary({ product, onCheckLabel }: ProductSummaryProps): ReactNode {
  return (
    <View>
      <Text role="heading" variant="title" numberOfLines={3} style={styles.text}>
        {product.name || 'Unnamed product'}
      </Text>
      {onCheckLabel && product.carbsPer100G !== null && (
        <View style={styles.figures}>
          <Text color="textSecondary" style={styles.text}>
            {formatProductCarbs(product, product.carbsPer100G)}
          </Text>
          <TextButton label="Check the label" onPress={onCheckLabel} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xxs,
    marginBottom: -spacing.xs,
  },
});
