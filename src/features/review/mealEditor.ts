import { useLayoutEffect } from 'react';
import { create } from 'zustand';

import { updateDraft } from '@/db/mealRepository';
import type { Meal } from '@/domain/meal';
import { useDiary } from '@/providers/DiaryProvider';

/** The working copy of each meal that a Review screen has open, by id. Its sheets share it. */
const useWorkingCopies = create<Record<string, Meal | undefined>>(() => ({}));

export type EditMeal = (edit: (meal: Meal) => Meal) => void;

/** Opens a working copy of `initialMeal` for as long as the component is mounted. */
export function useOpenWorkingCopy(initialMeal: Meal): void {
  useLayoutEffect(() => {
    useWorkingCopies.setState({ [initialMeal.id]: initialMeal });
    return () => useWorkingCopies.setState({ [initialMeal.id]: undefined });
  }, [initialMeal]);
}

/** A draft is stored after each edit, so that it survives the app being killed. A saved meal is not. */
export function useMealEditor(mealId: string): { meal: Meal | undefined; editMeal: EditMeal } {
  const { database } = useDiary();
  const meal = useWorkingCopies((workingCopies) => workingCopies[mealId]);

  const editMeal: EditMeal = (edit) => {
    const currentMeal = useWorkingCopies.getState()[mealId];
    if (!currentMeal) return;
    const editedMeal = edit(currentMeal);
    useWorkingCopies.setState({ [mealId]: editedMeal });
    // After a failure the working copy still has the edit, and Save reports its own failure.
    if (editedMeal.status === 'draft') updateDraft(database, editedMeal).catch(() => undefined);
  };

  return { meal, editMeal };
}
