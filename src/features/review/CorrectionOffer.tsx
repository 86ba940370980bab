import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLastCorrection } from '@/db/foodHistoryRepository';
import { Notice, spacing } from '@/design-system';
import type { MealItem } from '@/domain/meal';
import { formatItemFigures } from '@/features/foods/portionLabels';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

interface CorrectionOfferProps {
  item: MealItem;
  onAccept: (changes: Partial<MealItem>) => void;
}

/** Offers what the user last changed this food to. It applies only when accepted. */
export function CorrectionOffer({ item, onAccept }: CorrectionOfferProps): ReactNode {
  const correction = useDiaryQuery(['lastCorrection', item.name], (database) =>
    findLastCorrection(database, item.name),
  );
  if (!correction) return null;

  const { name, foodId, emoji, portionG, carbsPer100G, portionUnit, isPortionAssumed } = correction;
  if (portionG === item.portionG && carbsPer100G === item.carbsPer100G) return null;

  const figures = formatItemFigures(correction);
  return (
    <View style={styles.offer}>
      <Notice
        tone="brand"
        icon="history"
        message={`Yours last time: ${name === item.name ? figures : `${name}, ${figures}`}`}
        actions={[
          {
            label: 'Use',
            accessibilityLabel: `Use your figures for ${item.name}`,
            onPress: () =>
              onAccept({
                name,
                foodId,
                emoji,
                portionG,
                carbsPer100G,
                portionUnit,
                isPortionAssumed,
              }),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
