import { and, eq } from 'drizzle-orm';

import type { TimeRange } from '@/domain/dates';
import type { Meal } from '@/domain/meal';

import { isDraft, isInRange, isSaved } from './conditions';
import type { Database } from './database';
import { insertMeal, selectMeals } from './mealRows';
import { meals } from './schema/meals';

/** Inserts `meal`, or replaces the stored meal that has its id. */
export function storeMeal(database: Database, meal: Meal): Promise<void> {
  return database.write(async (orm) => {
    await orm.delete(meals).where(eq(meals.id, meal.id));
    await insertMeal(orm, meal);
  });
}

/** Replaces the stored draft. Does nothing if it has been saved or deleted in the meantime. */
export function updateDraft(database: Database, draft: Meal): Promise<void> {
  return database.write(async (orm) => {
    const deletedRows = await orm
      .delete(meals)
      .where(and(eq(meals.id, draft.id), isDraft))
      .returning({ id: meals.id });
    if (deletedRows.length > 0) await insertMeal(orm, draft);
  });
}

export async function deleteMealRows(database: Database, mealId: string): Promise<void> {
  await database.write((orm) => orm.delete(meals).where(eq(meals.id, mealId)));
}

export async function findMeal(database: Database, mealId: string): Promise<Meal | null> {
  const [meal] = await database.read((orm) => selectMeals(orm, eq(meals.id, mealId)));
  return meal ?? null;
}

/** Returns the saved meals eaten in `range`, newest first. */
export function listSavedMeals(database: Database, range: TimeRange): Promise<Meal[]> {
  const condition = and(isSaved, isInRange(meals.eatenAt, range));
  return database.read((orm) => selectMeals(orm, condition));
}

export function listDrafts(database: Database): Promise<Meal[]> {
  return database.read((orm) => selectMeals(orm, isDraft));
}
