import type { ReactNode } from 'react';
import { Linking, Pressable, StyleSheet } from 'react-native';

import { Icon, MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing, Text } from '@/design-system';
import { OPEN_FOOD_FACTS_URL } from '@/services/products/productService';

interface ProductDataLinkProps {
  /** Without it, the link opens the home page. */
  barcode?: string;
  isEdited?: boolean;
}

/** The credit and link that the Open Database License requires beside product data. */
export function ProductDataLink({ barcode, isEdited = false }: ProductDataLinkProps): ReactNode {
  const url = barcode ? `${OPEN_FOOD_FACTS_URL}/product/${barcode}` : OPEN_FOOD_FACTS_URL;
  return (
    <Pressable
      role="link"
      onPress={() => void Linking.openURL(url)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        {isEdited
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
