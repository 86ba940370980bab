import { type ReactNode, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { Button, IconButton, Sheet, TotalBar } from '@/design-system';
import type { MealItem } from '@/domain/meal';
import { findFoodEmoji } from '@/features/foods/catalog';
import {
  type FoodFormInput,
  type FoodFormOutput,
  foodFormSchema,
  getFoodFormErrors,
  getFormCarbsG,
} from '@/features/foods/foodForm';
import { formatCarbs } from '@/features/foods/portionLabels';
import { useCloseSheet } from '@/hooks/useCloseSheet';

import { ItemFields } from './ItemFields';

interface ItemFormProps {
  mealId: string;
  /** Undefined while adding a food. */
  item: MealItem | undefined;
  initialFood: FoodFormInput;
  onSubmit: (food: FoodFormOutput) => void;
  onDelete?: () => void;
}

export function ItemForm({
  mealId,
  item,
  initialFood,
  onSubmit,
  onDelete,
}: ItemFormProps): ReactNode {
  const [food, setFood] = useState(initialFood);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isChanged = !shallow(food, initialFood);
  const closeSheet = useCloseSheet(isChanged);
  const carbsG = getFormCarbsG(food);

  function submitForm(): void {
    setIsSubmitted(true);
    const result = foodFormSchema.safeParse(food);
    if (!result.success) return;
    closeSheet(() => {
      if (isChanged)
        onSubmit({ ...result.data, emoji: result.data.emoji ?? findFoodEmoji(result.data.name) });
    });
  }

  return (
    <Sheet
      title={item ? [food.emoji, food.name || item.name].filter(Boolean).join(' ') : 'Add food'}
      headerAction={
        onDelete && (
          <IconButton
            icon="trash-can-outline"
            label="Delete this food"
            color="danger"
            onPress={() => closeSheet(onDelete)}
          />
        )
      }
      footer={
        <TotalBar
          caption={
            carbsG === null
              ? 'This food'
              : `${food.portionG} ${food.portionUnit} × ${food.carbsPer100G} ÷ 100`
          }
          total={formatCarbs(carbsG)}
        >
          <Button label="Done" onPress={submitForm} />
        </TotalBar>
      }
    >
      <ItemFields
        mealId={mealId}
        item={item}
        food={food}
        errors={getFoodFormErrors(food, isSubmitted)}
        onChange={setFood}
      />
    </Sheet>
  );
}
