import type { ReactNode } from 'react';

import type { Meal } from '@/domain/meal';
import { getMealEmoji } from '@/domain/mealTitle';
import { FoodTile } from '@/features/foods/FoodTile';
import { useServices } from '@/providers/ServicesContext';

interface MealTileProps {
  meal: Meal;
  size?: number;
  isOnCard?: boolean;
}

export function MealTile({ meal, ...tileProps }: MealTileProps): ReactNode {
  const { persistentFiles } = useServices();
  return (
    <FoodTile
      emoji={getMealEmoji(meal)}
      imageUri={meal.photoUri && persistentFiles.getUri(meal.photoUri)}
      {...tileProps}
    />
  );
}
