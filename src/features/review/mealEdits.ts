import type { Meal, MealItem } from '@/domain/meal';
import { getDefaultMealType } from '@/domain/mealType';

/** An override that the user set is kept. One copied from an earlier meal no longer applies. */
function replaceItems(meal: Meal, items: MealItem[]): Meal {
  return { ...meal, items, overrideCarbsG: meal.isOverrideInherited ? null : meal.overrideCarbsG };
}

export function addItem(meal: Meal, item: MealItem): Meal {
  return replaceItems(meal, [...meal.items, item]);
}

export function removeItem(meal: Meal, itemId: string): Meal {
  return replaceItems(
    meal,
    meal.items.filter((item) => item.id !== itemId),
  );
}

export function editItem(meal: Meal, itemId: string, changes: Partial<MealItem>): Meal {
  const items = meal.items.map((item): MealItem => {
    if (item.id !== itemId) return item;
    const originalName = item.source === 'user' ? item.originalName : item.name;
    return { ...item, ...changes, originalName, edited: true, source: 'user' };
  });
  return replaceItems(meal, items);
}

export function setOverride(meal: Meal, overrideCarbsG: number | null): Meal {
  return { ...meal, overrideCarbsG, isOverrideInherited: false };
}

export function isInheritedOverrideCleared(meal: Meal): boolean {
  return meal.isOverrideInherited && meal.overrideCarbsG === null;
}

/** Moves the meal in time. A meal type that the user has not changed follows the time. */
export function setEatenAt(meal: Meal, eatenAt: Date): Meal {
  const hasDefaultType = meal.mealType === getDefaultMealType(new Date(meal.eatenAt));
  return {
    ...meal,
    eatenAt: eatenAt.toISOString(),
    mealType: hasDefaultType ? getDefaultMealType(eatenAt) : meal.mealType,
  };
}

export function markAsSaved(meal: Meal, now: Date): Meal {
  return {
    ...meal,
    status: 'saved',
    customTitle: meal.customTitle.trim(),
    notes: meal.notes.trim(),
    isOverrideInherited: false,
    pendingAnalysis: null,
    updatedAt: now.toISOString(),
  };
}
