import type { Meal } from './meal';
import { getMealTitle } from './mealTitle';
import { normalizeText } from './text';

/**
 * Meals with equal keys are occasions of the same meal: the same foods in any amounts or, without
 * foods, the same title and total. A low treatment is never an occasion of an ordinary meal.
 */
export function getMealKey(meal: Meal): string {
  const names =
    meal.items.length > 0
      ? meal.items.map((item) => item.name)
      : [`${getMealTitle(meal)}=${meal.overrideCarbsG}`];
  const distinctNames = [...new Set(names.map(normalizeText))].sort();
  return [meal.isLowTreatment ? 'low' : 'meal', ...distinctNames].join('\n');
}
