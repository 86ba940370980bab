import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';

import { storeMeal } from '@/db/mealRepository';
import type { Meal } from '@/domain/meal';
import { deleteMeal } from '@/features/meals/deleteMeal';
import { type DiaryMutation, useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/providers/ServicesContext';

import { markAsSaved } from './mealEdits';

/** Guards every way out of Review with the discard question, and returns the Save action. */
export function useReviewExit(meal: Meal, isEdited: boolean): DiaryMutation {
  const { persistentFiles } = useServices();
  const playHaptic = useHaptics();
  const isDraft = meal.status === 'draft';

  const draftDeletion = useDiaryMutation({
    write: ({ database }, leaveScreen: () => void) =>
      deleteMeal(database, persistentFiles, meal).then(leaveScreen),
    failureTitle: 'Could not discard this meal',
  });

  const draftUpdate = useDiaryMutation({
    write: ({ database }, leaveScreen: () => void) => storeMeal(database, meal).then(leaveScreen),
    failureTitle: 'Could not save this draft',
  });

  const disableGuard = useDiscardGuard(
    isDraft
      ? {
          hasChanges: true,
          title: 'Discard this meal?',
          message: 'It will not be added to your diary.',
          onDiscard: draftDeletion.mutate,
          onKeepDraft: draftUpdate.mutate,
        }
      : {
          hasChanges: isEdited,
          title: 'Discard your changes?',
          message: 'The saved meal stays as it was.',
        },
  );

  return useDiaryMutation({
    write: ({ database }) => storeMeal(database, markAsSaved(meal, new Date())),
    failureTitle: 'Could not save this meal',
    onSuccess() {
      playHaptic('success');
      disableGuard();
      // Today does not list another day's meal, so that one is shown in Meal Detail.
      if (isToday(meal.eatenAt)) router.dismissTo('/');
      else if (isDraft) router.replace({ pathname: '/meal', params: { mealId: meal.id } });
      else router.back();
    },
  });
}
