import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MealLoader } from '@/features/meals/MealLoader';

import { ManualForm } from './ManualForm';

/** Takes a `mealId` parameter to continue a draft, or a `barcode` to fill in the first row. */
export function ManualScreen(): ReactNode {
  const { mealId, barcode = null } = useLocalSearchParams<{ mealId?: string; barcode?: string }>();
  if (mealId === undefined) return <ManualForm draft={null} barcode={barcode} />;
  return (
    <MealLoader title="Manual">
      {(draft) => <ManualForm draft={draft} barcode={barcode} />}
    </MealLoader>
  );
}
