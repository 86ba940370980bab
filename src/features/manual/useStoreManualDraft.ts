import { storeMeal } from '@/db/mealRepository';
import type { Meal } from '@/domain/meal';
import { buildMeal, buildMealItem } from '@/domain/mealDefaults';
import { findFoodEmoji } from '@/features/foods/catalog';
import { rememberBarcode } from '@/features/foods/rememberBarcode';
import { deleteMealFiles } from '@/features/meals/mediaFiles';
import { type DiaryMutation, useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useServices } from '@/providers/ServicesContext';

import type { ManualFormOutput } from './manualFormSchema';

export interface ManualSubmission extends ManualFormOutput {
  /** Counts the rows only. Review then shows the description as not counted. */
  skipsAnalysis: boolean;
}

/** Stores the form as a draft. An `existingDraft` keeps its photo and capture time. */
export function useStoreManualDraft(
  existingDraft: Meal | null,
  onSuccess: (draft: Meal) => void,
): DiaryMutation<ManualSubmission> {
  const { createId, persistentFiles } = useServices();

  return useDiaryMutation({
    failureTitle: 'Could not save this meal',
    onSuccess,
    async write({ database, userId }, { description, rows, skipsAnalysis }: ManualSubmission) {
      const draft: Meal = {
        ...(existingDraft ?? buildMeal(createId(), new Date(), { userId, inputMethod: 'manual' })),
        items: rows.map((row) =>
          buildMealItem(createId(), {
            ...row,
            source: 'user',
            emoji: row.emoji ?? findFoodEmoji(row.name),
          }),
        ),
        transcript: description || null,
        audioUri: null,
        pendingAnalysis: description && !skipsAnalysis ? 'text' : null,
        unrecognizedPhrases: description && skipsAnalysis ? [description] : [],
      };
      for (const item of draft.items) await rememberBarcode(database, item);
      await storeMeal(database, draft);
      await deleteMealFiles(persistentFiles, [existingDraft?.audioUri ?? null]);
      return draft;
    },
  });
}
