import { and, desc, eq, ne, type SQL } from 'drizzle-orm';

import type { MealItem } from '@/domain/meal';
import { normalizeText } from '@/domain/text';

import type { Database } from './database';
import { itemColumns } from './mealRows';
import { mealItems, meals } from './schema/meals';

const MAX_OWN_ITEM_COUNT = 2000;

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
      .where(and(eq(meals.status, 'saved'), condition))
      .orderBy(desc(meals.eatenAt))
      .limit(limit),
  );
}

/** Returns the latest item of each name that the user typed, corrected or scanned, newest first. */
export async function listOwnFoods(database: Database): Promise<MealItem[]> {
  const itemsByName = new Map<string, MealItem>();
  for (const item of await listSavedItems(
    database,
    ne(mealItems.source, 'ai'),
    MAX_OWN_ITEM_COUNT,
  )) {
    const name = normalizeText(item.name);
    if (!itemsByName.has(name)) itemsByName.set(name, item);
  }
  return [...itemsByName.values()];
}

interface LastItemFilter {
  name: string;
  excludedMealId?: string;
  /** Considers only items whose figures the user typed or corrected. */
  isFromUser?: boolean;
}

export async function findLastItem(
  database: Database,
  { name, excludedMealId, isFromUser }: LastItemFilter,
): Promise<MealItem | null> {
  const condition = and(
    eq(mealItems.normalizedName, normalizeText(name)),
    excludedMealId ? ne(meals.id, excludedMealId) : undefined,
    isFromUser ? eq(mealItems.source, 'user') : undefined,
  );
  const [item] = await listSavedItems(database, condition, 1);
  return item ?? null;
}
