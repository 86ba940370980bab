import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimatedListCard, Icon, IconButton, ListRow, Section, spacing } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { ProductDataLink } from '@/features/foods/ProductDataLink';
import { ItemRow } from '@/features/meals/ItemRow';

import { CorrectionOffer } from './CorrectionOffer';
import type { EditMeal } from './mealEditor';
import { editItem } from './mealEdits';

export function ReviewItems({ meal, editMeal }: { meal: Meal; editMeal: EditMeal }): ReactNode {
  const params = { mealId: meal.id };
  return (
    <Section title="Foods">
      <AnimatedListCard>
        {meal.items.map((item) => (
          <View key={item.id}>
            <ItemRow
              item={item}
              onPress={() =>
                router.navigate({
                  pathname: '/sheets/item',
                  params: { ...params, itemId: item.id },
                })
              }
            />
            {item.source !== 'user' && !item.hasStatedCarbs && meal.status === 'draft' && (
              <CorrectionOffer
                item={item}

                onAccept={(changes) => editMeal((current) => editItem(current, item.id, changes))}
              />
            )}
          </View>
        ))}
        <View style={styles.addRow}>
          <View style={styles.addFood}>
            <ListRow
              leading={<Icon name="plus" color="link" />}
              title="Add food"
              titleVariant="label"
              titleColor="link"

              onPress={() => router.navigate({ pathname: '/sheets/item', params })}
            />
          </View>
          <IconButton
            icon="barcode-scan"
            label="Scan a product to add"
            color="link"
            onPress={() => router.navigate({ pathname: '/scan', params })}
          />
        </View>
      </AnimatedListCard>
      {meal.items.some((item) => item.source === 'product') && <ProductDataLink />}
    </Section>
  );
}

const styles = StyleSheet.create({
  addRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  addFood: { flex: 1 },
});
