import { MAX_NAME_LENGTH, MAX_PORTION_G } from '@/domain/limits';
import { formatDecimalInput, formatGrams, parseDecimal } from '@/domain/numbers';
import { truncateText } from '@/domain/text';
import { findFoodEmoji } from '@/features/foods/catalog';
import {
  EMPTY_FOOD_FORM,
  type FoodFormErrors,
  type FoodFormInput,
} from '@/features/foods/foodForm';

import type { ScannedProduct } from './lookUpProduct';

const DEFAULT_PORTION_G = 100;

export interface ProductFieldsProps {
  product: ScannedProduct;
  food: FoodFormInput;
  errors: FoodFormErrors;
  onChange: (changes: Partial<FoodFormInput>) => void;
  onServingChange: (servingG: number | null) => void;
}

interface PortionPreset {
  label: string | null;
  amount: number;
}

export function formatOptionalInput(value: number | null): string {
  return value === null ? '' : formatDecimalInput(value);
}

/** A prepared product's serving is not used, because it may be the dry weight. */
function getInitialPortion({
  servingG,
  userPortionG,
  isPrepared,
}: ScannedProduct): Pick<FoodFormInput, 'portionG' | 'isPortionAssumed'> {
  if (servingG && !isPrepared) {
    return { portionG: formatDecimalInput(servingG), isPortionAssumed: false };
  }
  const assumedPortionG = userPortionG ?? (isPrepared ? null : DEFAULT_PORTION_G);
  return {
    portionG: formatOptionalInput(assumedPortionG),
    isPortionAssumed: assumedPortionG !== null,
  };
}

export function getInitialProductForm(product: ScannedProduct): FoodFormInput {
  return {
    ...EMPTY_FOOD_FORM,
    ...getInitialPortion(product),
    name: truncateText(product.name, MAX_NAME_LENGTH),
    carbsPer100G: formatOptionalInput(product.carbsPer100G),
    portionUnit: product.portionUnit,
    barcode: product.barcode,
    emoji: findFoodEmoji(product.name),
  };
}

export function listPortionPresets(product: ScannedProduct): PortionPreset[] {
  const { servingG, userPortionG, isPrepared } = product;
  const presets: PortionPreset[] = [];
  if (servingG && !isPrepared) {
    presets.push({ label: '1 serving', amount: servingG });
    presets.push({ label: '2 servings', amount: servingG * 2 });
  }
  if (userPortionG) presets.push({ label: 'Your portion', amount: userPortionG });
  if (presets.length > 0) presets.push({ label: null, amount: DEFAULT_PORTION_G });

  const amounts = presets.map(({ amount }) => amount);
  return presets.filter(
    ({ amount }, index) => amount <= MAX_PORTION_G && amounts.indexOf(amount) === index,
  );
}

/** Takes and returns field text. The result is empty while either figure is invalid. */
export function convertToCarbsPer100G(servingCarbsText: string, servingText: string): string {
  const servingCarbsG = parseDecimal(servingCarbsText);
  const servingG = parseDecimal(servingText);
  if (servingCarbsG === null || !servingG) return '';
  return formatDecimalInput((servingCarbsG / servingG) * 100);
}

/** "7 g carbs per 100 g prepared, including fibre" */
export function formatProductCarbs(product: ScannedProduct, carbsPer100G: number): string {
  const preparation = product.isPrepared ? ' prepared' : '';
  const fiber = product.includesFiber ? ', including fibre' : '';
  return `${formatGrams(carbsPer100G)} carbs per 100 ${product.portionUnit}${preparation}${fiber}`;
}
