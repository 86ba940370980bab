import type { ReactNode } from 'react';

import { Notice, TextField } from '@/design-system';

import { LabelCarbsFields } from './LabelCarbsFields';
import type { ProductFieldsProps } from './productFields';

/** The fields that the user copies from the pack's label. */
export function LabelFields(props: ProductFieldsProps): ReactNode {
  const { product, food, errors, onChange } = props;
  return (
    <>
      {product.carbsPer100G === null && (
        <Notice
          tone="warning"
          message="There is no reliable carb figure for this product. Enter the one on the label."
        />
      )}
      {product.name === '' && (
        <TextField
          label="Food name"
          value={food.name}
          onChangeText={(name) => onChange({ name })}
          error={errors.name}
        />
      )}
      <LabelCarbsFields {...props} />
    </>
  );
}
