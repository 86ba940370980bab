import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useServices } from '@/providers/ServicesContext';

import { deleteMeal } from './deleteMeal';

export function DeleteMealButton({ meal }: { meal: Meal }): ReactNode {
  const { persistentFiles, showDialog } = useServices();
  const deletion = useDiaryMutation({
    write: ({ database }) => deleteMeal(database, persistentFiles, meal),
    failureTitle: 'Could not delete this meal',
    onSuccess: () => router.back(),
  });

  function confirmDeletion(): void {
    showDialog('Delete this meal?', 'This cannot be undone.', [
      { text: 'Cancel', style: 'cancel' },
      { text: 'Delete', style: 'destructive', onPress: () => deletion.mutate() },
    ]);
  }

  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      label="Delete meal"
      onPress={confirmDeletion}
    />
  );
}
