import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isFavoriteMeal, setFavoriteMeal } from '@/db/repeatedMealRepository';
import { Button, spacing } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { getMealKey } from '@/domain/mealKey';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useHaptics } from '@/hooks/useHaptics';

import { useLogAgain } from './useLogAgain';

export function RepeatActions({ meal }: { meal: Meal }): ReactNode {
  const playHaptic = useHaptics();
  const logAgain = useLogAgain();
  const isFavorite = useDiaryQuery(['isFavorite', getMealKey(meal)], (database) =>
    isFavoriteMeal(database, meal),
  );
  const favoriteToggle = useDiaryMutation({
    write: ({ database }) => setFavoriteMeal(database, meal, !isFavorite),
    failureTitle: 'Could not change your favourites',
    onSuccess: () => playHaptic('selection'),
  });

  return (
    <View style={styles.row}>
      <View style={styles.column}>
        <Button
          variant="secondary"
          icon={isFavorite ? 'star' : 'star-outline'}
          label="Favourite"
          accessibilityLabel={isFavorite ? 'Remove from favourites' : 'Favourite'}
          onPress={favoriteToggle.mutate}
        />
      </View>
      <View style={styles.column}>
        <Button label="Log again" onPress={() => logAgain.mutate(meal)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1 },
});
