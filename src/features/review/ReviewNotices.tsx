import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { getFinalCarbsG, hasCarbTotal } from '@/domain/carbs';
import { LARGE_TOTAL_G } from '@/domain/limits';
import type { Meal } from '@/domain/meal';
import { listOmissions, resolveOmission } from '@/features/meals/omissions';
import { OverrideNotice } from '@/features/meals/OverrideNotice';
import { useServices } from '@/providers/ServicesContext';

import type { EditMeal } from './mealEditor';
import { isInheritedOverrideCleared } from './mealEdits';

export function ReviewNotices({ meal, editMeal }: { meal: Meal; editMeal: EditMeal }): ReactNode {
  const { showDialog } = useServices();

  function confirmIgnore(message: string, index: number): void {
    showDialog('Leave this out of the total?', message, [
      { text: 'Cancel', style: 'cancel' },
      {
        text: 'Leave it out',
        onPress: () => editMeal((current) => resolveOmission(current, index)),
      },
    ]);
  }

  return (
    <>
      {listOmissions(meal).map(({ message, phrase }, index) => (
        <Notice
          key={index}
          tone="warning"
          message={message}
          actions={[
            {
              label: 'Add',
              accessibilityLabel: `Add ${phrase ?? 'the missing food'}`,
              onPress: () =>
                router.navigate({
                  pathname: '/sheets/item',
                  params: { mealId: meal.id, omissionIndex: index },
                }),
            },
            {
              label: 'Ignore',
              accessibilityLabel: `Ignore ${phrase ?? 'the missing food'}`,
              onPress: () => confirmIgnore(message, index),
            },
          ]}
        />
      ))}
      <OverrideNotice meal={meal} />
      {isInheritedOverrideCleared(meal) && (
        <Notice
          tone="warning"
          message="The foods changed, so the total you set last time was cleared."
        />
      )}
      {getFinalCarbsG(meal) > LARGE_TOTAL_G && (
        <Notice tone="warning" message={`Over ${LARGE_TOTAL_G} g of carbs. Check the portions.`} />
      )}
      {!hasCarbTotal(meal) && <Notice message="Add a food or set the total to save this meal." />}
    </>
  );
}
