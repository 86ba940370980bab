import type { Meal, MealType } from './meal';

export const MEAL_TYPE_LABELS: Record<MealType, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
  other: 'Other',
};

export const LOW_TREATMENT_LABEL = 'Low treatment';
export const LOW_TREATMENT_FIELDS = { isLowTreatment: true, mealType: 'other' } as const;

export function getMealTypeLabel(meal: Meal): string {
  return meal.isLowTreatment ? LOW_TREATMENT_LABEL : MEAL_TYPE_LABELS[meal.mealType];
}

export function getDefaultMealType(eatenAt: Date): MealType {
  const hour = eatenAt.getHours();
  if (hour >= 5 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  if (hour >= 17 && hour < 22) return 'dinner';
  return 'snack';
}
