import { and, desc, eq, ne, or, type SQL } from 'drizzle-orm';

import type { MealItem } from '@/domain/meal';
import { normalizeText } from '@/domain/text';

import { isSaved } from './conditions';
import type { Database } from './database';
import { itemColumns } from './mealRows';
import { mealItems, meals } from './schema/meals';

const MAX_OWN_ITEM_COUNT = 2000;

/** Leaves out items with stated carbs, whose portion and density say nothing about the food. */
function listSavedItems(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<MealItem[]> {
  return database.read((orm) =>
    orm
      .select(itemColumns)
      .from(mealItems)
      .innerJoin(meals, eq(meals.id, mealItems.mealId))
      .where(and(isSaved, eq(mealItems.hasStatedCarbs, false), condition))
      .orderBy(desc(meals.eatenAt))
      .limit(limit),
  );
}

/** Returns the latest item of each name that the user typed, corrected or scanned, newest first. */
export async function listOwnFoods(database: Database): Promise<MealItem[]> {
  const items = await listSavedItems(database, ne(mealItems.source, 'ai'), MAX_OWN_ITEM_COUNT);
  const itemsByName = new Map<string, MealItem>();
  for (const item of items) {
    const name = normalizeText(item.name);
    if (!itemsByName.has(name)) itemsByName.set(name, item);
  }
  return [...itemsByName.values()];
}

export async function findLastItem(
  database: Database,
  name: string,
  excludedMealId = '',
): Promise<MealItem | null> {
  const condition = and(
    eq(mealItems.normalizedName, normalizeText(name)),
    ne(meals.id, excludedMealId),
  );
  const [item] = await listSavedItems(database, condition, 1);
  return item ?? null;
}

/** Returns the latest item that the user gave figures for `name`, or changed from `name`. */
export async function findLastCorrection(
  database: Database,
  name: string,
): Promise<MealItem | null> {
  const condition = and(
    eq(mealItems.source, 'user'),
    or(eq(mealItems.normalizedName, normalizeText(name)), eq(mealItems.originalName, name)),
  );
  const [item] = await listSavedItems(database, condition, 1);
  return item ?? null;
}
