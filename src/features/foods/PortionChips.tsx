import type { ReactNode } from 'react';

import { findLastItem } from '@/db/foodHistoryRepository';
import { Chip, ChipScroller } from '@/design-system';
import { formatDecimalInput, formatNumber, parseDecimal } from '@/domain/numbers';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useHaptics } from '@/hooks/useHaptics';

import { findCatalogFood } from './catalog';
import type { FoodFormInput } from './foodForm';

const MAX_HOUSEHOLD_PORTION_COUNT = 6;

interface PortionChipsProps {
  food: FoodFormInput;
  /** The meal being edited, which does not count as the last time. */
  mealId?: string;
  onSelect: (portionText: string) => void;
  isOnCard?: boolean;
}

/** Offers half, double, the amount used last time, and the food's household portions. */
export function PortionChips({ food, mealId, onSelect, isOnCard }: PortionChipsProps): ReactNode {
  const playHaptic = useHaptics();
  const lastItem = useDiaryQuery(['lastItem', food.name, mealId], (database) =>
    findLastItem(database, { name: food.name, excludedMealId: mealId }),
  );
  const portionG = parseDecimal(food.portionG);

  const presets = (findCatalogFood(food.foodId)?.portions ?? [])
    .slice(0, MAX_HOUSEHOLD_PORTION_COUNT)
    .map(({ unit, weightG }) => ({ label: `1 ${unit}`, weightG }));
  if (lastItem?.portionUnit === food.portionUnit)
    presets.unshift({ label: 'Last time', weightG: lastItem.portionG });

  function selectPortion(weightG: number): void {
    playHaptic('selection');
    onSelect(formatDecimalInput(weightG));
  }

  if (!portionG && presets.length === 0) return null;
  return (
    <ChipScroller>
      {portionG ? (
        <>
          <Chip
            label="½"
            accessibilityLabel="Halve the portion"
            isOnCard={isOnCard}
            onPress={() => selectPortion(portionG / 2)}
          />
          <Chip
            label="×2"
            accessibilityLabel="Double the portion"
            isOnCard={isOnCard}
            onPress={() => selectPortion(portionG * 2)}
          />
        </>
      ) : null}
      {presets.map(({ label, weightG }) => (
        <Chip
          key={label}
          label={label}
          detail={`${formatNumber(weightG)} ${food.portionUnit}`}
          isSelected={weightG === portionG}
          isOnCard={isOnCard}
          onPress={() => selectPortion(weightG)}
        />
      ))}
    </ChipScroller>
  );
}
