import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Quantity, spacing, Text } from '@/design-system';
import { getFinalCarbsG, hasCarbTotal } from '@/domain/carbs';
import { ESTIMATE_DISCLAIMER } from '@/domain/disclaimer';
import type { Meal } from '@/domain/meal';
import { formatNumber } from '@/domain/numbers';
import { TotalBadges } from '@/features/meals/TotalBadges';

export function ReviewTotal({ meal }: { meal: Meal }): ReactNode {
  const total = hasCarbTotal(meal) ? formatNumber(getFinalCarbsG(meal)) : null;
  return (
    <View style={styles.container}>
      <View
        accessible
        aria-label={total === null ? 'Meal total: none yet' : `Meal total: ${total} g carbs`}
      >
        <Quantity size="hero" value={total} unit="g carbs" />
      </View>
      <TotalBadges meal={meal} />
      <View style={styles.disclaimer}>
        <Icon name="information-outline" size={16} />
        <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {ESTIMATE_DISCLAIMER}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  disclaimer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
});
