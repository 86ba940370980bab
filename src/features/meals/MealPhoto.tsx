import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { radius, useColors } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { useServices } from '@/providers/ServicesContext';

/** The meal's photo at full width, or nothing if it has none. */
export function MealPhoto({ meal }: { meal: Meal }): ReactNode {
  const { persistentFiles } = useServices();
  const colors = useColors();
  if (!meal.photoUri) return null;
  return (
    <Image
      source={persistentFiles.getUri(meal.photoUri)}
      accessible
      accessibilityLabel="Photo of the meal"
      cachePolicy="memory"
      style={{ aspectRatio: 16 / 9, borderRadius: radius.card, backgroundColor: colors.surface }}
    />
  );
}
