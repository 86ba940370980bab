import { getLabelCarbsPer100G } from '@/domain/fiber';
import type { MealItem } from '@/domain/meal';

import type { CatalogFood } from './catalog';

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
