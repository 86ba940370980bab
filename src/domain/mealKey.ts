import { getItemCarbsG } from './carbs';
import type { Meal, MealItem } from './meal';
import { getMealTitle } from './mealTitle';
import { normalizeText } from './text';

/** "45 g carbs" names no food, so only its figure tells it from "15 g carbs". */
function getItemKey(item: MealItem): string {
  return item.hasStatedCarbs && !item.foodId ? `${item.name}=${getItemCarbsG(item)}` : item.name;
}

/**
 * Meals with equal keys are occasions of the same meal: the same foods in any amounts or, without
 * foods, the same title and total. A low treatment is never an occasion of an ordinary meal.
 */
export function getMealKey(meal: Meal): string {
  const names =
    meal.items.length > 0
      ? meal.items.map(getItemKey)
      : [`${getMealTitle(meal)}=${meal.overrideCarbsG}`];
  const distinctNames = [...new Set(names.map(normalizeText))].sort();
  return [meal.isLowTreatment ? 'low' : 'meal', ...distinctNames].join('\n');
}
