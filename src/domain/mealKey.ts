import type { Meal } from './meal';
import { getMealTitle } from './mealTitle';
import { normalizeText } from './text';

/** Meals with equal keys are occasions of the same meal: the same foods, in any amounts. */
export function getMealKey(meal: Meal): string {
  if (meal.items.length === 0) return `${normalizeText(getMealTitle(meal))}=${meal.overrideCarbsG}`;
  const names = new Set(meal.items.map((item) => normalizeText(item.name)));
  return [...names].sort().join('\n');
}
