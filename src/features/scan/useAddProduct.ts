import { router } from 'expo-router';

import { storeMeal } from '@/db/mealRepository';
import type { MealItem } from '@/domain/meal';
import { buildMeal } from '@/domain/mealDefaults';
import { rememberBarcode } from '@/features/foods/rememberBarcode';
import { getDraftRoute } from '@/features/meals/draftRoute';
import { useMealEditor } from '@/features/review/mealEditor';
import { addItem } from '@/features/review/mealEdits';
import { type DiaryMutation, useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useServices } from '@/providers/ServicesContext';

/** Adds an item to the meal that Review has open, or without `mealId` to a new draft, and shows Review. */
export function useAddProduct(
  mealId: string | undefined,
  onBeforeLeave: () => void,
): DiaryMutation<MealItem> {
  const { createId } = useServices();
  const { editMeal } = useMealEditor(mealId ?? '');

  return useDiaryMutation({
    failureTitle: 'Could not add this product',
    async write({ database, userId }, item: MealItem) {
      if (item.edited) await rememberBarcode(database, item);
      if (mealId !== undefined) {
        editMeal((meal) => addItem(meal, item));
        return null;
      }
      const draft = buildMeal(createId(), new Date(), {
        userId,
        inputMethod: 'barcode',
        items: [item],
      });
      await storeMeal(database, draft);
      return draft;
    },
    onSuccess(newDraft) {
      onBeforeLeave();
      if (newDraft) router.replace(getDraftRoute(newDraft));
      else router.back();
    },
  });
}
