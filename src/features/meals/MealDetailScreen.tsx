import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, ListCard, Notice, Screen, Section, Text, TextButton } from '@/design-system';
import { isTotalIncomplete } from '@/domain/carbs';
import type { Meal } from '@/domain/meal';
import { getMealTypeLabel } from '@/domain/mealType';
import { ProductDataLink } from '@/features/foods/ProductDataLink';
import { MealGlucoseSection } from '@/features/glucose/meal/MealGlucoseSection';
import { EarlierMeals } from '@/features/repeat/EarlierMeals';
import { RepeatActions } from '@/features/repeat/RepeatActions';

import { DeleteMealButton } from './DeleteMealButton';
import { ItemRow } from './ItemRow';
import { MealLoader } from './MealLoader';
import { MealSummary } from './MealSummary';
import { listOmissions } from './omissions';
import { OverrideNotice } from './OverrideNotice';

function MealDetail({ meal }: { meal: Meal }): ReactNode {
  const omissions = isTotalIncomplete(meal) ? listOmissions(meal) : [];
  return (
    <Screen
      title={getMealTypeLabel(meal)}
      footer={<RepeatActions meal={meal} />}
      headerRight={
        <TextButton
          label="Edit"
          onPress={() => router.navigate({ pathname: '/review', params: { mealId: meal.id } })}
        />
      }
    >
      <MealSummary meal={meal} />
      <OverrideNotice meal={meal} />
      {omissions.map((omission, index) => (
        <Notice key={index} tone="warning" message={omission.message} />
      ))}
      {meal.items.length > 0 && (
        <View>
          <ListCard>
            {meal.items.map((item) => (
              <ItemRow key={item.id} item={item} />
            ))}
          </ListCard>
          {meal.items.some((item) => item.source === 'product') && <ProductDataLink />}
        </View>
      )}
      {meal.notes !== '' && (
        <Section title="Notes">
          <Card>
            <Text selectable>{meal.notes}</Text>
          </Card>
        </Section>
      )}
      <MealGlucoseSection meal={meal} />
      <EarlierMeals meal={meal} />
      <DeleteMealButton meal={meal} />
    </Screen>
  );
}

export function MealDetailScreen(): ReactNode {
  return <MealLoader title="">{(meal) => <MealDetail meal={meal} />}</MealLoader>;
}
