import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { getEstimatedCarbsG, getFinalCarbsG, isAdjusted } from '@/domain/carbs';
import type { Meal } from '@/domain/meal';
import { formatGrams } from '@/domain/numbers';

/** Shows how far an override is from the sum of the items. */
export function OverrideNotice({ meal }: { meal: Meal }): ReactNode {
  const estimatedCarbsG = getEstimatedCarbsG(meal);
  const differenceG = getFinalCarbsG(meal) - estimatedCarbsG;
  if (!isAdjusted(meal) || differenceG === 0) return null;

  const direction = differenceG > 0 ? 'more' : 'less';
  return (
    <Notice
      icon="pencil-outline"
      message={`${formatGrams(Math.abs(differenceG))} ${direction} than the estimate of ${formatGrams(estimatedCarbsG)}`}
    />
  );
}
