import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button, Screen, Text, TextButton, TotalBar } from '@/design-system';
import { getFinalCarbsG, hasCarbTotal } from '@/domain/carbs';
import type { Meal } from '@/domain/meal';
import { formatCount } from '@/domain/numbers';
import { formatCarbs } from '@/features/foods/portionLabels';
import { MealLoader } from '@/features/meals/MealLoader';
import { MealPhoto } from '@/features/meals/MealPhoto';
import { EarlierMeals } from '@/features/repeat/EarlierMeals';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { useMealEditor, useOpenWorkingCopy } from './mealEditor';
import { canSaveMeal } from './mealErrors';
import { ReviewDetails } from './ReviewDetails';
import { ReviewItems } from './ReviewItems';
import { ReviewNotices } from './ReviewNotices';
import { ReviewTotal } from './ReviewTotal';
import { useReviewExit } from './useReviewExit';

function MealReview({ storedMeal }: { storedMeal: Meal }): ReactNode {
  // Later reads of the stored meal must not replace the user's edits.
  const [initialMeal] = useState(storedMeal);
  useOpenWorkingCopy(initialMeal);
  const { meal = initialMeal, editMeal } = useMealEditor(initialMeal.id);
  const now = useCurrentTime();
  const saveAction = useReviewExit(meal, meal !== initialMeal);

  return (
    <Screen
      title="Review"
      headerLeft={<TextButton label="Discard" onPress={router.back} />}
      footer={
        <TotalBar
          caption={
            meal.overrideCarbsG === null ? formatCount(meal.items.length, 'food') : 'Your total'
          }
          total={formatCarbs(hasCarbTotal(meal) ? getFinalCarbsG(meal) : null)}
        >
          <Button label="Save" isDisabled={!canSaveMeal(meal, now)} onPress={saveAction.mutate} />
        </TotalBar>
      }
    >
      <ReviewTotal meal={meal} />
      <ReviewNotices meal={meal} editMeal={editMeal} />
      <ReviewItems meal={meal} editMeal={editMeal} />
      {meal.transcript ? (
        <Text
          variant="bodySmall"
          color="textSecondary"
          align="center"
        >{`“${meal.transcript}”`}</Text>
      ) : null}
      <MealPhoto meal={meal} />
      <ReviewDetails meal={meal} editMeal={editMeal} />
      <EarlierMeals meal={meal} />
    </Screen>
  );
}

export function ReviewScreen(): ReactNode {
  return (
    <MealLoader title="Review">
      {(meal) => <MealReview key={meal.id} storedMeal={meal} />}
    </MealLoader>
  );
}
