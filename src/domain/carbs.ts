import type { Meal, MealItem } from './meal';
import { roundToOneDecimal, sumValues } from './numbers';

export function getItemCarbsG(item: Pick<MealItem, 'portionG' | 'carbsPer100G'>): number {
  return roundToOneDecimal((item.portionG * item.carbsPer100G) / 100);
}

export function getEstimatedCarbsG(meal: Meal): number {
  return roundToOneDecimal(sumValues(meal.items.map(getItemCarbsG)));
}

/** A meal with neither items nor an override has an unknown total, not 0 g. */
export function hasCarbTotal(meal: Meal): boolean {
  return meal.items.length > 0 || meal.overrideCarbsG !== null;
}

export function getFinalCarbsG(meal: Meal): number {
  return meal.overrideCarbsG ?? getEstimatedCarbsG(meal);
}

export function sumFinalCarbsG(meals: readonly Meal[]): number {
  return roundToOneDecimal(sumValues(meals.map(getFinalCarbsG)));
}

/** Whether the total leaves out a part of the input that the user has neither added nor dismissed. */
export function isTotalIncomplete(meal: Meal): boolean {
  const hasOmissions = meal.unrecognizedPhrases.length > 0 || meal.droppedItemCount > 0;
  return hasOmissions && meal.overrideCarbsG === null;
}

/** Whether an override replaces an estimate. A total without items has no estimate to adjust. */
export function isAdjusted(meal: Meal): boolean {
  return meal.overrideCarbsG !== null && meal.items.length > 0;
}
