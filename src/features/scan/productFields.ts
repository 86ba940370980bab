import { MAX_NAME_LENGTH, MAX_PORTION_G } from '@/domain/limits';
import { formatDecimalInput, formatGrams } from '@/domain/numbers';
import { truncateText } from '@/domain/text';
import { findFoodEmoji } from '@/features/foods/catalog';
import { EMPTY_FOOD_FORM, type FoodFormInput } from '@/features/foods/foodForm';

import type { ScannedProduct } from './lookUpProduct';

const DEFAULT_PORTION_G = 100;
const PREPARED_SUFFIX = ' (prepared)';

export interface PortionPreset {
  label: string | null;
  amount: number;
}

/** The suffix keeps a prepared figure labelled in Review, the diary and reports. */
function getItemName({ name, isPrepared }: ScannedProduct): string {
  const suffix = name && isPrepared ? PREPARED_SUFFIX : '';
  return `${truncateText(name, MAX_NAME_LENGTH - suffix.length)}${suffix}`;
}

/** A prepared product has no default portion, because its serving may be the dry weight. */
export function getInitialProductForm(product: ScannedProduct): FoodFormInput {
  const { barcode, portionUnit, servingG, carbsPer100G, isPrepared } = product;
  return {
    ...EMPTY_FOOD_FORM,
    name: getItemName(product),
    portionG: isPrepared ? '' : formatDecimalInput(servingG ?? DEFAULT_PORTION_G),
    carbsPer100G: carbsPer100G === null ? '' : formatDecimalInput(carbsPer100G),
    portionUnit,
    barcode,
    emoji: findFoodEmoji(product.name),
    isPortionAssumed: servingG === null && !isPrepared,
  };
}

export function listPortionPresets(product: ScannedProduct): PortionPreset[] {
  const { servingG, source, isPrepared } = product;
  if (isPrepared || !servingG) return [];

  const presets: PortionPreset[] =
    source === 'user'
      ? [{ label: 'Your portion', amount: servingG }]
      : [
          { label: '1 serving', amount: servingG },
          { label: '2 servings', amount: servingG * 2 },
        ];
  if (presets.every(({ amount }) => amount !== DEFAULT_PORTION_G)) {
    presets.push({ label: null, amount: DEFAULT_PORTION_G });
  }
  return presets.filter(({ amount }) => amount <= MAX_PORTION_G);
}

/** "7 g carbs per 100 g prepared, including fibre" */
export function formatProductCarbs(product: ScannedProduct, carbsPer100G: number): string {
  const preparation = product.isPrepared ? ' prepared' : '';
  const fiber = product.includesFiber ? ', including fibre' : '';
  return `${formatGrams(carbsPer100G)} carbs per 100 ${product.portionUnit}${preparation}${fiber}`;
}
