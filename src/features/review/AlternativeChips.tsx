import type { ReactNode } from 'react';

import { Chip, ChipScroller, Section } from '@/design-system';
import type { MealItem } from '@/domain/meal';
import { type CatalogFood, findCatalogFood } from '@/features/foods/catalog';

interface AlternativeChipsProps {
  item: MealItem;
  selectedFoodId: string | null;
  onSelect: (food: CatalogFood) => void;
}

/** Offers the foods that `item` is easily mistaken for, and its own food after a swap. */
export function AlternativeChips({
  item,
  selectedFoodId,
  onSelect,
}: AlternativeChipsProps): ReactNode {
  const foodIds = new Set([
    item.foodId,
    ...item.alternatives.map((alternative) => alternative.foodId),
    ...(findCatalogFood(item.foodId)?.alternativeIds ?? []),
  ]);
  foodIds.delete(selectedFoodId);
  const foods = [...foodIds].flatMap((foodId) => findCatalogFood(foodId) ?? []);
  if (foods.length === 0) return null;

  return (
    <Section title="Or did you mean">
      <ChipScroller>
        {foods.map((food) => (
          <Chip
            key={food.id}
            label={food.name}
            accessibilityLabel={`Change to ${food.name}`}
            onPress={() => onSelect(food)}
          />
        ))}
      </ChipScroller>
    </Section>
  );
}
