import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listEarlierMeals } from '@/db/repeatedMealRepository';
import { Badge, ListCard, Quantity, Section, spacing, Text } from '@/design-system';
import { getFinalCarbsG } from '@/domain/carbs';
import { formatDayAndTime } from '@/domain/dates';
import type { Meal } from '@/domain/meal';
import { getMealKey } from '@/domain/mealKey';
import { formatNumber } from '@/domain/numbers';
import { MealResponsePreview } from '@/features/glucose/meal/MealResponsePreview';
import { getTotalMarker } from '@/features/meals/totalMarker';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

function EarlierMealRow({ meal, now }: { meal: Meal; now: Date }): ReactNode {
  const marker = getTotalMarker(meal);
  return (
    <View style={styles.row}>
      <View accessible style={styles.header}>
        <Text variant="label" style={styles.date}>
          {formatDayAndTime(meal.eatenAt, now)}
        </Text>
        {marker && <Badge {...marker} />}
        <Quantity value={formatNumber(getFinalCarbsG(meal))} unit="g carbs" />
      </View>
      <MealResponsePreview meal={meal} />
    </View>
  );
}

/** Lists earlier occasions of `meal` with their carbs and glucose. */
export function EarlierMeals({ meal }: { meal: Meal }): ReactNode {
  const now = useCurrentTime();
  const occasion = { id: meal.id, mealKey: getMealKey(meal), eatenAt: meal.eatenAt };
  const earlierMeals = useDiaryQuery(['earlierMeals', occasion], (database) =>
    listEarlierMeals(database, occasion),
  );
  if (!earlierMeals?.length) return null;

  return (
    <Section title="Last time you ate this">
      <ListCard>
        {earlierMeals.map((earlierMeal) => (
          <EarlierMealRow key={earlierMeal.id} meal={earlierMeal} now={now} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  date: { flexGrow: 1 },
});
