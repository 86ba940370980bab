import { getItemCarbsG } from './carbs';
import { MAX_NAME_LENGTH } from './limits';
import type { Meal, MealItem } from './meal';
import { truncateText } from './text';

const MAIN_ITEM_COUNT = 2;

/** Returns the items with the most carbohydrate, in the meal's order. */
function getMainItems({ items }: Meal): MealItem[] {
  const largestItems = [...items]
    .sort((first, second) => getItemCarbsG(second) - getItemCarbsG(first))
    .slice(0, MAIN_ITEM_COUNT);
  return items.filter((item) => largestItems.includes(item));
}

/** "Pasta, cooked" becomes "Pasta". */
function getShortName(item: MealItem): string {
  return item.name.replace(/(.), .*/, '$1');
}

function getTitleWithoutItems(meal: Meal): string {
  if (meal.transcript) return meal.transcript;
  if (meal.photoUri) return 'Photo';
  if (meal.audioUri) return 'Recording';
  return 'Quick carbs';
}

export function getDefaultMealTitle(meal: Meal): string {
  const mainNames = [...new Set(getMainItems(meal).map(getShortName))].join(' & ');
  const otherItemCount = meal.items.length - MAIN_ITEM_COUNT;
  const title = otherItemCount > 0 ? `${mainNames} +${otherItemCount}` : mainNames;
  return truncateText(title || getTitleWithoutItems(meal), MAX_NAME_LENGTH);
}

export function getMealEmoji(meal: Meal): string | null {
  return getMainItems(meal)[0]?.emoji ?? (meal.isLowTreatment ? '🧃' : null);
}

export function getMealTitle(meal: Meal): string {
  return meal.customTitle.trim() || getDefaultMealTitle(meal);
}
