import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { buildMealItem } from '@/domain/mealDefaults';
import { convertItemToForm, EMPTY_FOOD_FORM, type FoodFormOutput } from '@/features/foods/foodForm';
import { resolveOmission } from '@/features/meals/omissions';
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
  // The sheet keeps its content while it closes after an edit.
  const [initialMeal] = useState(meal);
  if (!initialMeal) return <Redirect href="/" />;

  const item = initialMeal.items.find((candidate) => candidate.id === itemId);
  if (item) {
    return (
      <ItemForm
        mealId={mealId}
        item={item}
        initialFood={convertItemToForm(item)}
        onSubmit={(food) => editMeal((current) => editItem(current, item.id, food))}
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
