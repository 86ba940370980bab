import { getLabelCarbsPer100G } from '@/domain/fiber';
import type { MealItem } from '@/domain/meal';
import { formatDecimalInput } from '@/domain/numbers';

import { type CatalogFood, findCatalogFood } from './catalog';
import type { FoodFormInput } from './foodForm';

/** A food that the user can choose instead of typing its figure. */
export type FoodOption = Pick<
  MealItem,
  'name' | 'carbsPer100G' | 'portionUnit' | 'foodId' | 'emoji'
>;

export function convertCatalogFoodToOption(food: CatalogFood, subtractsFiber: boolean): FoodOption {
  return {
    name: food.name,
    carbsPer100G: getLabelCarbsPer100G(food, subtractsFiber),
    portionUnit: 'g',
    foodId: food.id,
    emoji: food.emoji,
  };
}

/** Keeps a portion that the user gave. An assumed one becomes the new food's typical portion. */
export function applyFoodOption(form: FoodFormInput, option: FoodOption): FoodFormInput {
  const { name, portionUnit, foodId, emoji } = option;
  const typicalPortionG = findCatalogFood(foodId)?.typicalPortionG;
  const portionG =
    form.isPortionAssumed && typicalPortionG ? formatDecimalInput(typicalPortionG) : form.portionG;
  return {
    ...form,
    name,
    portionG,
    portionUnit,
    foodId,
    emoji,
    carbsPer100G: formatDecimalInput(option.carbsPer100G),
  };
}

/** A typed name no longer refers to the food that was chosen before. */
export function applyTypedName(form: FoodFormInput, name: string): FoodFormInput {
  return { ...form, name, foodId: null, emoji: null };
}
