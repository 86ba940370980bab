import type { MealItem } from '@/domain/meal';
import { formatDecimalInput, parseDecimal } from '@/domain/numbers';

import { findCatalogFood } from './catalog';
import type { FoodFormInput } from './foodForm';
import type { FoodOption } from './foodOption';

type PortionFields = Pick<FoodFormInput, 'portionG' | 'isPortionAssumed'>;

/**
 * Returns the portion for the food `newFoodId`. An amount that is still as analyzed takes its weight
 * from `alternatives`, because 4 biscuits weigh differently in each sense of the word. Any other
 * assumed portion is scaled by the two typical portions. A portion that the user set is kept.
 */
function convertPortion(
  form: FoodFormInput,
  newFoodId: string | null,
  alternatives: MealItem['alternatives'],
): PortionFields {
  const analyzedAmount = alternatives.find(
    ({ portionG }) => formatDecimalInput(portionG) === form.portionG,
  );
  const newAmount = alternatives.find(({ foodId }) => foodId === newFoodId);
  if (analyzedAmount && newAmount) {
    return {
      portionG: formatDecimalInput(newAmount.portionG),
      isPortionAssumed: newAmount.isPortionAssumed,
    };
  }

  const portionG = parseDecimal(form.portionG);
  const oldTypicalG = findCatalogFood(
    form.foodId ?? analyzedAmount?.foodId ?? null,
  )?.typicalPortionG;
  const newTypicalG = findCatalogFood(newFoodId)?.typicalPortionG;
  if (form.isPortionAssumed && portionG && oldTypicalG && newTypicalG) {
    return {
      portionG: formatDecimalInput(Math.round((portionG * newTypicalG) / oldTypicalG)),
      isPortionAssumed: true,
    };
  }
  // An analyzed weight may have come from a count of the old food.
  return {
    portionG: form.portionG,
    isPortionAssumed: form.isPortionAssumed || analyzedAmount !== undefined,
  };
}

export function applyFoodOption(
  form: FoodFormInput,
  option: FoodOption,
  alternatives: MealItem['alternatives'] = [],
): FoodFormInput {
  const { name, portionUnit, foodId, emoji } = option;
  return {
    ...applyCarbsPer100G(form, formatDecimalInput(option.carbsPer100G)),
    ...convertPortion(form, foodId, alternatives),
    name,
    portionUnit,
    foodId,
    emoji,
  };
}

export function applyCarbsPer100G(form: FoodFormInput, carbsPer100G: string): FoodFormInput {
  return { ...form, carbsPer100G, hasStatedCarbs: false };
}

/** Clears a figure that came from the catalog, so that "Cola" renamed to "Diet cola" cannot keep it. */
export function applyTypedName(form: FoodFormInput, name: string): FoodFormInput {
  const hasCatalogFigure = form.foodId !== null && !form.hasStatedCarbs;
  return {
    ...form,
    name,
    foodId: null,
    emoji: null,
    carbsPer100G: hasCatalogFigure ? '' : form.carbsPer100G,
  };
}
