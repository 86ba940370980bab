import { z } from 'zod';

import { descriptionFieldSchema } from '@/domain/fieldSchemas';
import type { Meal } from '@/domain/meal';
import {
  convertItemToForm,
  EMPTY_FOOD_FORM,
  type FoodFormInput,
  foodFormSchema,
} from '@/features/foods/foodForm';

export function isRowBlank(row: FoodFormInput): boolean {
  return `${row.name}${row.portionG}${row.carbsPer100G}`.trim() === '';
}

/** A blank row is ignored. A partly filled row is an error, so that it is never left out silently. */
const rowSchema = z
  .custom<FoodFormInput>()
  .transform((row) => (isRowBlank(row) ? null : row))
  .pipe(foodFormSchema.nullable());

export const manualFormSchema = z.object({
  description: descriptionFieldSchema,
  rows: z
    .array(z.object({ food: rowSchema }))
    .transform((rows) => rows.flatMap((row) => row.food ?? [])),
});

export type ManualFormInput = z.input<typeof manualFormSchema>;
export type ManualFormOutput = z.output<typeof manualFormSchema>;

export function getInitialManualForm(draft: Meal | null, barcode: string | null): ManualFormInput {
  const rows = draft?.items.map((item) => ({ food: convertItemToForm(item) })) ?? [];
  return {
    description: draft?.transcript ?? '',
    rows: rows.length > 0 ? rows : [{ food: { ...EMPTY_FOOD_FORM, barcode } }],
  };
}
