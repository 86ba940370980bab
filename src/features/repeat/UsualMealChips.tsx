import { startOfHour } from 'date-fns/startOfHour';
import type { ReactNode } from 'react';

import { Chip } from '@/design-system';
import { getFinalCarbsG } from '@/domain/carbs';
import { getMealEmoji, getMealTitle } from '@/domain/mealTitle';
import { formatGrams } from '@/domain/numbers';
import { formatCarbs } from '@/features/foods/portionLabels';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

import { useLogAgain } from './useLogAgain';
import { listUsualMeals } from './usualMeals';

export function UsualMealChips({ now }: { now: Date }): ReactNode {
  const hourStart = startOfHour(now);
  const meals = useDiaryQuery(['usualMeals', hourStart], (database) =>
    listUsualMeals(database, hourStart),
  );
  const logAgain = useLogAgain();

  return meals?.map((meal) => (
    <Chip
      key={meal.id}
      label={[getMealEmoji(meal), getMealTitle(meal)].filter(Boolean).join(' ')}
      detail={formatGrams(getFinalCarbsG(meal))}
      accessibilityLabel={`Log ${getMealTitle(meal)} again, ${formatCarbs(getFinalCarbsG(meal))}`}
      onPress={() => logAgain.mutate(meal)}
    />
  ));
}
