import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { MealItem } from '@/domain/meal';
import { buildMealItem } from '@/domain/mealDefaults';
import { convertItemToForm, EMPTY_FOOD_FORM, type FoodFormOutput } from '@/features/foods/foodForm';
import { rememberBarcode } from '@/features/foods/rememberBarcode';
import { resolveOmission } from '@/features/meals/omissions';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useServices } from '@/providers/ServicesContext';

import { ItemForm } from './ItemForm';
import { useMealEditor } from './mealEditor';
import { addItem, editItem, removeItem } from './mealEdits';

/** Edits the item `itemId`, or adds a food, which may stand for the omission `omissionIndex`. */
export function ItemSheet(): ReactNode {
  const { mealId, itemId, omissionIndex } = useLocalSearchParams<{
    mealId: string;
    itemId?: string;
    omissionIndex?: string;
  }>();
  const { createId } = useServices();
  const { meal, editMeal } = useMealEditor(mealId);
  const productUpdate = useDiaryMutation({
    write: ({ database }, item: MealItem) => rememberBarcode(database, item),
    failureTitle: 'Could not remember this product',
  });
  // The sheet keeps its content while it closes after an edit.
  const [initialMeal] = useState(meal);
  if (!initialMeal) return <Redirect href="/" />;

  function applyEdit(item: MealItem, food: FoodFormOutput): void {
    editMeal((current) => editItem(current, item.id, food));
    if (food.barcode && food.carbsPer100G !== item.carbsPer100G)
      productUpdate.mutate({ ...item, ...food });
  }

  const item = initialMeal.items.find((candidate) => candidate.id === itemId);
  if (item) {
    return (
      <ItemForm
        mealId={mealId}
        item={item}
        initialFood={convertItemToForm(item)}
        onSubmit={(food) => applyEdit(item, food)}
        onDelete={() => editMeal((current) => removeItem(current, item.id))}
      />
    );
  }

  function addFood(food: FoodFormOutput): void {
    editMeal((current) => {
      const editedMeal = addItem(current, buildMealItem(createId(), { ...food, source: 'user' }));
      return omissionIndex === undefined
        ? editedMeal
        : resolveOmission(editedMeal, Number(omissionIndex));
    });
  }

  const name = initialMeal.unrecognizedPhrases[Number(omissionIndex)] ?? '';
  return (
    <ItemForm
      mealId={mealId}
      item={undefined}
      initialFood={{ ...EMPTY_FOOD_FORM, name }}
      onSubmit={addFood}
    />
  );
}
