import { router } from 'expo-router';

import { storeMeal } from '@/db/mealRepository';
import type { Meal } from '@/domain/meal';
import { getDraftRoute } from '@/features/meals/draftRoute';
import { type DiaryMutation, useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/providers/ServicesContext';

import { copyMeal } from './copyMeal';

/** Copies a meal into a draft and opens it in Review. */
export function useLogAgain(): DiaryMutation<Meal> {
  const { createId } = useServices();
  const playHaptic = useHaptics();
  return useDiaryMutation({
    async write({ database }, meal: Meal) {
      const draft = copyMeal(meal, new Date(), createId);
      await storeMeal(database, draft);
      return draft;
    },
    failureTitle: 'Could not copy this meal',
    onSuccess(draft) {
      playHaptic('impact');
      router.push(getDraftRoute(draft));
    },
  });
}
