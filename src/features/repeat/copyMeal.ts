import type { Meal } from '@/domain/meal';
import { buildMeal } from '@/domain/mealDefaults';
import { LOW_TREATMENT_FIELDS } from '@/domain/mealType';

/**
 * Returns a draft eaten at `now` with the title, items and total of `meal`. The doubts about that
 * total are copied with it. The photo, description and notes belong to the original alone.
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
