import { z } from 'zod';

import { getItemCarbsG } from '@/domain/carbs';
import {
  carbsPer100GFieldSchema,
  foodNameFieldSchema,
  getFieldError,
  portionFieldSchema,
} from '@/domain/fieldSchemas';
import { type MealItem, mealItemSchema } from '@/domain/meal';
import { formatDecimalInput } from '@/domain/numbers';

const figuresSchema = z.object({
  portionG: portionFieldSchema,
  carbsPer100G: carbsPer100GFieldSchema,
});

/** The fields that have no input of their own. */
const hiddenFieldsSchema = mealItemSchema.pick({
  portionUnit: true,
  barcode: true,
  foodId: true,
  emoji: true,
  isPortionAssumed: true,
  hasStatedCarbs: true,
});

/** The fields of one food, in a Manual row or in the item sheet. */
export const foodFormSchema = hiddenFieldsSchema.extend({
  name: foodNameFieldSchema,
  ...figuresSchema.shape,
});

export type FoodFormInput = z.input<typeof foodFormSchema>;
export type FoodFormOutput = z.output<typeof foodFormSchema>;

export const EMPTY_FOOD_FORM: FoodFormInput = {
  name: '',
  portionG: '',
  carbsPer100G: '',
  portionUnit: 'g',
  barcode: null,
  foodId: null,
  emoji: null,
  isPortionAssumed: false,
  hasStatedCarbs: false,
};

export function convertItemToForm(item: MealItem): FoodFormInput {
  return {
    ...hiddenFieldsSchema.parse(item),
    name: item.name,
    portionG: formatDecimalInput(item.portionG),
    carbsPer100G: formatDecimalInput(item.carbsPer100G),
  };
}

type TextFieldName = 'name' | 'portionG' | 'carbsPer100G';
export type FoodFormErrors = Record<TextFieldName, string | undefined>;

/** An empty field is an error only once the form has been submitted. */
export function getFoodFormErrors(food: FoodFormInput, isSubmitted: boolean): FoodFormErrors {
  function getError(fieldName: TextFieldName): string | undefined {
    if (food[fieldName] === '' && !isSubmitted) return undefined;
    return getFieldError(foodFormSchema.shape[fieldName], food[fieldName]);
  }
  return {
    name: getError('name'),
    portionG: getError('portionG'),
    carbsPer100G: getError('carbsPer100G'),
  };
}

/** Returns the carbs of the food being typed, or null while either figure is invalid. */
export function getFormCarbsG(food: FoodFormInput): number | null {
  const figures = figuresSchema.safeParse(food);
  return figures.success ? getItemCarbsG(figures.data) : null;
}
