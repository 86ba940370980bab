import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLastItem } from '@/db/foodHistoryRepository';
import { Notice, spacing } from '@/design-system';
import type { MealItem } from '@/domain/meal';
import { formatItemFigures } from '@/features/foods/portionLabels';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

interface CorrectionOfferProps {
  item: MealItem;
  mealId: string;
  onAccept: (changes: Partial<MealItem>) => void;
}

/** Offers the figures that the user last gave this food. They apply only when accepted. */
export function CorrectionOffer({ item, mealId, onAccept }: CorrectionOfferProps): ReactNode {
  const correction = useDiaryQuery(['lastCorrection', item.name, mealId], (database) =>
    findLastItem(database, { name: item.name, excludedMealId: mealId, isFromUser: true }),
  );
  if (!correction) return null;

  const { portionG, carbsPer100G, portionUnit } = correction;
  if (portionG === item.portionG && carbsPer100G === item.carbsPer100G) return null;
  return (
    <View style={styles.offer}>
      <Notice
        tone="brand"
        icon="history"
        message={`Yours last time: ${formatItemFigures(correction)}`}
        actions={[
          {
            label: 'Use',
            accessibilityLabel: `Use your figures for ${item.name}`,
            onPress: () =>
              onAccept({ portionG, carbsPer100G, portionUnit, isPortionAssumed: false }),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
