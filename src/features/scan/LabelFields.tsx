import type { ReactNode } from 'react';

import { Notice, NumberField, Section, TextField } from '@/design-system';
import type { FoodFormErrors, FoodFormInput } from '@/features/foods/foodForm';
import { getCarbsPer100Label } from '@/features/foods/portionLabels';

import type { ScannedProduct } from './lookUpProduct';

export interface ProductFieldsProps {
  product: ScannedProduct;
  food: FoodFormInput;
  errors: FoodFormErrors;
  onChange: (changes: Partial<FoodFormInput>) => void;
}

/** The fields that the user copies from the pack's label. */
export function LabelFields({ product, food, errors, onChange }: ProductFieldsProps): ReactNode {
  const carbsLabel = `${getCarbsPer100Label(food.portionUnit)}${product.isPrepared ? ' prepared' : ''}`;
  return (
    <>
      {product.carbsPer100G === null && (
        <Notice
          tone="warning"
          icon="alert-outline"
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
      <Section title={carbsLabel} detail={product.includesFiber ? 'Including fibre' : undefined}>
        <NumberField
          label={carbsLabel}
          unit="g carbs"
          value={food.carbsPer100G}
          onChangeText={(carbsPer100G) => onChange({ carbsPer100G })}
          error={errors.carbsPer100G}
        />
      </Section>
    </>
  );
}
