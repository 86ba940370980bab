import { z } from 'zod';

import {
  MAX_CARBS_PER_100_G,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_OVERRIDE_G,
  MAX_PORTION_G,
} from './limits';
import { formatNumber, parseDecimal } from './numbers';

/** Validates the text of a field that holds a number from 0 to `max`. */
function createAmountFieldSchema(max: number): z.ZodType<number, string> {
  const rangeMessage = `Enter 0 to ${max}`;
  return z
    .string()
    .trim()
    .min(1, rangeMessage)
    .transform(parseDecimal)
    .pipe(z.number(`${rangeMessage}, such as 30 or ${formatNumber(7.5)}`).max(max, rangeMessage));
}

export function createTextFieldSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`);
}

export function getFieldError(schema: z.ZodType, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0]?.message;
}

export const portionFieldSchema = createAmountFieldSchema(MAX_PORTION_G);
export const carbsPer100GFieldSchema = createAmountFieldSchema(MAX_CARBS_PER_100_G);
export const overrideFieldSchema = createAmountFieldSchema(MAX_OVERRIDE_G);
export const descriptionFieldSchema = createTextFieldSchema(MAX_DESCRIPTION_LENGTH);
export const foodNameFieldSchema = createTextFieldSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');
