import { and, desc, eq, gte, inArray, lt, ne } from 'drizzle-orm';

import type { Meal } from '@/domain/meal';
import { getMealKey } from '@/domain/mealKey';

import { isSaved } from './conditions';
import type { Database } from './database';
import { selectMeals } from './mealRows';
import { meals } from './schema/meals';

/** One time that a meal was eaten. */
export interface MealOccasion {
  id: string;
  mealKey: string;
  eatenAt: string;
}

const MAX_EARLIER_MEAL_COUNT = 3;

const isMarkedFavorite = eq(meals.isFavorite, true);
const occasionColumns = { id: meals.id, mealKey: meals.mealKey, eatenAt: meals.eatenAt };

/** Returns the occasions since `start`, newest first. */
export function listOccasions(database: Database, start: Date): Promise<MealOccasion[]> {
  return database.read((orm) =>
    orm
      .select(occasionColumns)
      .from(meals)
      .where(and(isSaved, gte(meals.eatenAt, start.toISOString())))
      .orderBy(desc(meals.eatenAt)),
  );
}

export function listFavoriteOccasions(database: Database): Promise<MealOccasion[]> {
  return database.read((orm) =>
    orm
      .select(occasionColumns)
      .from(meals)
      .where(and(isMarkedFavorite, isSaved))
      .orderBy(desc(meals.eatenAt)),
  );
}

/** Returns the meals in the order of `mealIds`. */
export async function listMealsByIds(database: Database, mealIds: string[]): Promise<Meal[]> {
  const foundMeals = await database.read((orm) => selectMeals(orm, inArray(meals.id, mealIds)));
  return foundMeals.sort((first, second) => mealIds.indexOf(first.id) - mealIds.indexOf(second.id));
}

/** Returns the saved meals with the same key that were eaten before the occasion, newest first. */
export function listEarlierMeals(
  database: Database,
  { id, mealKey, eatenAt }: MealOccasion,
): Promise<Meal[]> {
  return database.read((orm) => {
    const mealIds = orm
      .select({ id: meals.id })
      .from(meals)
      .where(and(eq(meals.mealKey, mealKey), isSaved, lt(meals.eatenAt, eatenAt), ne(meals.id, id)))
      .orderBy(desc(meals.eatenAt))
      .limit(MAX_EARLIER_MEAL_COUNT);
    return selectMeals(orm, inArray(meals.id, mealIds));
  });
}

/** Whether any occasion of `meal` is marked as a favorite. */
export async function isFavoriteMeal(database: Database, meal: Meal): Promise<boolean> {
  const condition = and(isMarkedFavorite, eq(meals.mealKey, getMealKey(meal)));
  const row = await database.read((orm) =>
    orm.select({ id: meals.id }).from(meals).where(condition).limit(1).get(),
  );
  return row !== undefined;
}

/** Makes `meal` the one favorite among its occasions, or leaves none. */
export function setFavoriteMeal(
  database: Database,
  meal: Meal,
  isFavorite: boolean,
): Promise<void> {
  return database.write(async (orm) => {
    await orm
      .update(meals)
      .set({ isFavorite: false })
      .where(and(isMarkedFavorite, eq(meals.mealKey, getMealKey(meal))));
    await orm.update(meals).set({ isFavorite }).where(eq(meals.id, meal.id));
  });
}
