import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge, ListRow, Quantity } from '@/design-system';
import { getFinalCarbsG } from '@/domain/carbs';
import { formatTime } from '@/domain/dates';
import type { Meal } from '@/domain/meal';
import { getMealTitle } from '@/domain/mealTitle';
import { getMealTypeLabel } from '@/domain/mealType';
import { formatNumber } from '@/domain/numbers';
import { formatCarbs } from '@/features/foods/portionLabels';

import { MealTile } from './MealTile';
import { getTotalMarker } from './totalMarker';

/** A saved meal in a list. It opens Meal Detail. */
export function MealRow({ meal }: { meal: Meal }): ReactNode {
  const title = getMealTitle(meal);
  const subtitle = `${formatTime(meal.eatenAt)} · ${getMealTypeLabel(meal)}`;
  const carbsG = getFinalCarbsG(meal);
  const marker = getTotalMarker(meal);
  return (
    <ListRow
      leading={<MealTile meal={meal} />}
      title={title}
      titleVariant="label"
      subtitle={subtitle}
      badges={marker && <Badge {...marker} />}
      trailing={<Quantity value={formatNumber(carbsG)} unit="g" />}
      accessibilityLabel={[title, formatCarbs(carbsG), marker?.label, subtitle]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate({ pathname: '/meal', params: { mealId: meal.id } })}
    />
  );
}
