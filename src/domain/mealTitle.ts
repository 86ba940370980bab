import { getItemCarbsG } from './carbs';
import { MAX_NAME_LENGTH } from './limits';
import type { Meal, MealItem } from './meal';
import { truncateText } from './text';

/** Returns the items with the most carbohydrate first. */
function sortItemsByCarbs(items: readonly MealItem[]): MealItem[] {
  return [...items].sort((first, second) => getItemCarbsG(second) - getItemCarbsG(first));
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
  const names = [...new Set(sortItemsByCarbs(meal.items).map(getShortName))];
  const mainNames = names.slice(0, 2).join(' & ');
  const title = names.length > 2 ? `${mainNames} +${names.length - 2}` : mainNames;
  return truncateText(title || getTitleWithoutItems(meal), MAX_NAME_LENGTH);
}

export function getMealEmoji(meal: Meal): string | null {
  return sortItemsByCarbs(meal.items)[0]?.emoji ?? (meal.isLowTreatment ? '🧃' : null);
}

export function getMealTitle(meal: Meal): string {
  return meal.customTitle.trim() || getDefaultMealTitle(meal);
}
