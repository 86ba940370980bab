import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Quantity, spacing, Text, useIsCompactWindow } from '@/design-system';
import { getFinalCarbsG } from '@/domain/carbs';
import { formatDayAndTime } from '@/domain/dates';
import { ESTIMATE_DISCLAIMER } from '@/domain/disclaimer';
import type { Meal } from '@/domain/meal';
import { getMealTitle } from '@/domain/mealTitle';
import { formatNumber } from '@/domain/numbers';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { MealTile } from './MealTile';
import { TotalBadges } from './TotalBadges';

export function MealSummary({ meal }: { meal: Meal }): ReactNode {
  const now = useCurrentTime();
  const isCompact = useIsCompactWindow();
  return (
    <View style={styles.summary}>
      <View style={styles.mainRow}>
        <MealTile meal={meal} size={isCompact ? 72 : 96} isOnCard={false} />
        <View style={styles.textColumn}>
          <Text role="heading" variant="labelLarge">
            {getMealTitle(meal)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {formatDayAndTime(meal.eatenAt, now)}
          </Text>
          <Quantity size="large" value={formatNumber(getFinalCarbsG(meal))} unit="g carbs" />
        </View>
      </View>
      <View style={styles.disclaimerRow}>
        <TotalBadges meal={meal} />
        <Text variant="bodySmall" color="textSecondary">
          {ESTIMATE_DISCLAIMER}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  textColumn: { flex: 1 },
  disclaimerRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
