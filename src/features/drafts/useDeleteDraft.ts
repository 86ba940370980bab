import type { Meal } from '@/domain/meal';
import { deleteMeal } from '@/features/meals/deleteMeal';
import { type DiaryMutation, useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useServices } from '@/providers/ServicesContext';

export function useDeleteDraft(draft: Meal, onSuccess?: () => void): DiaryMutation {
  const { persistentFiles } = useServices();
  return useDiaryMutation({
    write: ({ database }) => deleteMeal(database, persistentFiles, draft),
    failureTitle: 'Could not delete this draft',
    onSuccess,
  });
}
