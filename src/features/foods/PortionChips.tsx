import type { ReactNode } from 'react';

import { findLastItem } from '@/db/foodHistoryRepository';
import { Chip, ChipScroller } from '@/design-system';
import { formatDecimalInput, formatNumber, parseDecimal } from '@/domain/numbers';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useHaptics } from '@/hooks/useHaptics';

import { findCatalogFood } from './catalog';
import type { FoodFormInput } from './foodForm';
import { HouseholdPortionChip } from './HouseholdPortionChip';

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
    findLastItem(database, food.name, mealId),
  );
  const portionG = parseDecimal(food.portionG);
  const householdPortions = findCatalogFood(food.foodId)?.portions ?? [];

  // Half and double are there before a portion is set, so that no chip moves between two taps.
  const baseG = portionG ?? lastItem?.portionG ?? householdPortions[0]?.weightG;
  if (baseG === undefined) return null;

  function selectPortion(weightG: number): void {
    playHaptic('selection');
    onSelect(formatDecimalInput(weightG));
  }

  return (
    <ChipScroller>
      <Chip
        label="½"
        accessibilityLabel="Halve the portion"
        isOnCard={isOnCard}
        onPress={() => selectPortion(baseG / 2)}
      />
      <Chip
        label="×2"
        accessibilityLabel="Double the portion"
        isOnCard={isOnCard}
        onPress={() => selectPortion(baseG * 2)}
      />
      {lastItem?.portionUnit === food.portionUnit && (
        <Chip
          label="Last time"
          detail={`${formatNumber(lastItem.portionG)} ${food.portionUnit}`}
          isSelected={lastItem.portionG === portionG}
          isOnCard={isOnCard}
          onPress={() => selectPortion(lastItem.portionG)}
        />
      )}
      {householdPortions.map((portion) => (
        <HouseholdPortionChip
          key={portion.unit}
          {...portion}
          portionG={portionG}
          isOnCard={isOnCard}
          onSelect={selectPortion}
        />
      ))}
    </ChipScroller>
  );
}
