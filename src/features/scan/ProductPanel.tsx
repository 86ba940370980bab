import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, Notice, TotalBar } from '@/design-system';
import { buildMealItem } from '@/domain/mealDefaults';
import { CameraPanel } from '@/features/camera/CameraPanel';
import {
  type FoodFormInput,
  foodFormSchema,
  getFoodFormErrors,
  getFormCarbsG,
} from '@/features/foods/foodForm';
import { formatCarbs } from '@/features/foods/portionLabels';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/providers/ServicesContext';

import { LabelFields } from './LabelFields';
import type { ScannedProduct } from './lookUpProduct';
import { addPreparedSuffix } from './preparedName';
import { ProductCredit } from './ProductCredit';
import { getInitialProductForm, type ProductFieldsProps } from './productFields';
import { ProductPortion } from './ProductPortion';
import { ProductSummary } from './ProductSummary';
import { useAddProduct } from './useAddProduct';

interface ProductPanelProps {
  product: ScannedProduct;
  /** The meal in Review that the product is added to. */
  mealId: string | undefined;
  onEditedChange: (isEdited: boolean) => void;
}

function hasLabelChanges(food: FoodFormInput, initialFood: FoodFormInput): boolean {
  return food.name !== initialFood.name || food.carbsPer100G !== initialFood.carbsPer100G;
}

/** Asks for the portion of `product`, and for whatever its record lacks. */
export function ProductPanel({ product, mealId, onEditedChange }: ProductPanelProps): ReactNode {
  const { createId } = useServices();
  const [initialFood] = useState(() => getInitialProductForm(product));
  const [food, setFood] = useState(initialFood);
  const [servingG, setServingG] = useState(product.servingG);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [showsLabelFields, setShowsLabelFields] = useState(!food.name || !food.carbsPer100G);
  const isEdited = hasLabelChanges(food, initialFood);

  const disableGuard = useDiscardGuard({
    hasChanges: isEdited,
    title: 'Discard what you typed?',
    message: 'It has not been saved.',
  });
  const addition = useAddProduct(mealId, disableGuard);

  function changeFood(changes: Partial<FoodFormInput>): void {
    const newFood = { ...food, ...changes };
    setFood(newFood);
    onEditedChange(hasLabelChanges(newFood, initialFood));
  }

  function submitForm(): void {
    setIsSubmitted(true);
    const { data } = foodFormSchema.safeParse(food);
    if (!data) return;
    addition.mutate(
      buildMealItem(createId(), {
        ...data,
        name: product.isPrepared ? addPreparedSuffix(data.name) : data.name,
        source: product.source === 'product' && !isEdited ? 'product' : 'user',
        edited: product.source === 'corrected' || isEdited,
      }),
    );
  }

  const carbsG = getFormCarbsG(food);
  const formula = `${food.portionG} ${food.portionUnit} × ${food.carbsPer100G} ÷ 100`;
  const fieldProps: ProductFieldsProps = {
    product: { ...product, servingG },
    food,
    errors: getFoodFormErrors(food, isSubmitted),
    onChange: changeFood,
    onServingChange: setServingG,
  };

  return (
    <CameraPanel
      footer={
        <TotalBar caption={carbsG === null ? 'This portion' : formula} total={formatCarbs(carbsG)}>
          <Button label={mealId === undefined ? 'Review' : 'Add'} onPress={submitForm} />
        </TotalBar>
      }
    >
      <ProductSummary
        product={product}
        onCheckLabel={showsLabelFields ? undefined : () => setShowsLabelFields(true)}
      />
      {showsLabelFields && <LabelFields {...fieldProps} />}
      {product.isPrepared && (
        <Notice
          tone="warning"
          message="This figure is for the prepared food. Measure it ready to eat, not as sold."
        />
      )}
      <View>
        <ProductPortion {...fieldProps} />
        <ProductCredit product={product} />
      </View>
    </CameraPanel>
  );
}
