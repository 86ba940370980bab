import type { Meal } from '@/domain/meal';
import { buildMeal } from '@/domain/mealDefaults';
import { LOW_TREATMENT_FIELDS } from '@/domain/mealType';

/**
 * Returns a draft eaten at `now` with the title, items and total of `meal`. Its confidence and
 * omissions are copied too; `photoUri`, `transcript` and `notes` are not.
 */
export function copyMeal(meal: Meal, now: Date, createId: () => string): Meal {
  const copy = buildMeal(createId(), now, {
    userId: meal.userId,
    inputMethod: meal.inputMethod,
    customTitle: meal.customTitle,
    items: meal.items.map((item) => ({ ...item, id: createId() })),
    overrideCarbsG: meal.overrideCarbsG,
    isOverrideInherited: meal.overrideCarbsG !== null,
    confidence: meal.confidence,
    unrecognizedPhrases: meal.unrecognizedPhrases,
    droppedItemCount: meal.droppedItemCount,
  });
  return meal.isLowTreatment ? { ...copy, ...LOW_TREATMENT_FIELDS } : copy;
}
