import type { ReactNode } from 'react';

import { spacing, Text } from '@/design-system';
import { ProductDataLink } from '@/features/foods/ProductDataLink';

import type { ScannedProduct } from './lookUpProduct';

/** Names the source of the figures. */
export function ProductCredit({ product }: { product: ScannedProduct }): ReactNode {
  if (product.source !== 'user') {
    return <ProductDataLink barcode={product.barcode} isEdited={product.source === 'corrected'} />;
  }
  return (
    <Text
      variant="bodySmall"
      color="textSecondary"
      style={{ paddingLeft: spacing.xs, paddingVertical: spacing.md }}
    >
      Your own figures, kept for this barcode
    </Text>
  );
}
