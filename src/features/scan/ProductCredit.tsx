import type { ReactNode } from 'react';
import { Linking, Pressable, StyleSheet, View } from 'react-native';

import { Icon, MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing, Text } from '@/design-system';
import { OPEN_FOOD_FACTS_URL } from '@/services/products/productService';

import type { ScannedProduct } from './lookUpProduct';

/** Names the source of the figures. The Open Database License requires the credit and its link. */
export function ProductCredit({ product }: { product: ScannedProduct }): ReactNode {
  if (product.source === 'user') {
    return (
      <View style={styles.row}>
        <Text variant="bodySmall" color="textSecondary" style={styles.text}>
          Your own figures, kept for this barcode
        </Text>
      </View>
    );
  }
  return (
    <Pressable
      role="link"
      onPress={() => void Linking.openURL(`${OPEN_FOOD_FACTS_URL}/product/${product.barcode}`)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        {product.source === 'corrected'
          ? 'Open Food Facts (ODbL), edited by you'
          : 'Product data: Open Food Facts (ODbL)'}
      </Text>
      <Icon name="open-in-new" size={14} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
  text: { flexShrink: 1, paddingLeft: spacing.xs },
});
