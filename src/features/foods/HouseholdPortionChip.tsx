import { type ReactNode, useState } from 'react';

import { Chip } from '@/design-system';
import { formatGrams, roundToOneDecimal } from '@/domain/numbers';

interface HouseholdPortionChipProps {
  unit: string;
  weightG: number;
  /** The portion in the form, or null while it is invalid. */
  portionG: number | null;
  onSelect: (portionG: number) => void;
  isOnCard?: boolean;
}

/** The first tap selects one unit, and each further tap adds one. */
export function HouseholdPortionChip({
  unit,
  weightG,
  portionG,
  onSelect,
  isOnCard,
}: HouseholdPortionChipProps): ReactNode {
  const [tapCount, setTapCount] = useState(0);
  const getWeightG = (unitCount: number): number => roundToOneDecimal(unitCount * weightG);
  const selectedCount = portionG === getWeightG(tapCount) ? tapCount : 0;
  const displayedCount = Math.max(selectedCount, 1);

  function addUnit(): void {
    setTapCount(selectedCount + 1);
    onSelect(getWeightG(selectedCount + 1));
  }

  return (
    <Chip
      label={displayedCount === 1 ? `1 ${unit}` : `${displayedCount} × ${unit}`}
      detail={formatGrams(getWeightG(displayedCount))}
      isSelected={portionG === getWeightG(displayedCount)}
      isOnCard={isOnCard}
      onPress={addUnit}
    />
  );
}
