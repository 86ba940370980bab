import { addHours } from 'date-fns/addHours';

import { hasCarbTotal } from '@/domain/carbs';
import { createTextFieldSchema, getFieldError } from '@/domain/fieldSchemas';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/domain/limits';
import type { Meal } from '@/domain/meal';

const titleFieldSchema = createTextFieldSchema(MAX_NAME_LENGTH);
const notesFieldSchema = createTextFieldSchema(MAX_NOTES_LENGTH);

export function getTitleError(meal: Meal): string | undefined {
  return getFieldError(titleFieldSchema, meal.customTitle);
}

export function getNotesError(meal: Meal): string | undefined {
  return getFieldError(notesFieldSchema, meal.notes);
}

/** People log a meal shortly before eating it, so the next hour is allowed. */
export function getEatenAtError(meal: Meal, now: Date): string | undefined {
  return new Date(meal.eatenAt) > addHours(now, 1)
    ? 'This is more than an hour from now. Check the day.'
    : undefined;
}

export function canSaveMeal(meal: Meal, now: Date): boolean {
  return (
    hasCarbTotal(meal) &&
    !getEatenAtError(meal, now) &&
    !getTitleError(meal) &&
    !getNotesError(meal)
  );
}
