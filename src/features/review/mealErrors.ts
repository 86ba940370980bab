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

export function canSaveMeal(meal: Meal): boolean {
  return hasCarbTotal(meal) && !getTitleError(meal) && !getNotesError(meal);
}
