import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useId } from 'react';

import { findMeal } from '@/db/mealRepository';
import { Button, Screen, StatusMessage } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

interface MealLoaderProps {
  /** The screen's title while the meal is loading or missing. */
  title: string;
  children: (meal: Meal) => ReactNode;
}

/** Renders `children` with the meal that the route's `mealId` parameter names. */
export function MealLoader({ title, children }: MealLoaderProps): ReactNode {
  const { mealId = '' } = useLocalSearchParams<{ mealId?: string }>();
  // Each screen has its own cache entry, so a form never starts from the previous screen's copy.
  const screenId = useId();
  const meal = useDiaryQuery(['meal', mealId, screenId], (database) => findMeal(database, mealId));

  if (meal) return children(meal);
  if (meal === undefined) return <Screen title={title} />;
  return (
    <Screen
      title={title}
      footer={<Button label="Back to Today" onPress={() => router.dismissTo('/')} />}
    >
      <StatusMessage
        icon="silverware-fork-knife"
        tone="neutral"
        title="Meal not found"
        message="It was deleted, or it was a draft that expired."
      />
    </Screen>
  );
}
