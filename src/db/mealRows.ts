import { desc, eq, getTableColumns, type SQL } from 'drizzle-orm';

import { getEstimatedCarbsG, getItemCarbsG } from '@/domain/carbs';
import type { Meal } from '@/domain/meal';
import { getMealKey } from '@/domain/mealKey';
import { getMealTitle } from '@/domain/mealTitle';
import { normalizeText } from '@/domain/text';

import { buildRowsQuery } from './bulkInsert';
import type { Orm } from './database';
import { mealItems, meals } from './schema/meals';

// Derived columns serve queries only, and are not part of a `Meal` or `MealItem`.
const { title, estimatedCarbsG, searchText, mealKey, ...mealColumns } = getTableColumns(meals);
const { mealId, position, carbsG, normalizedName, ...itemColumns } = getTableColumns(mealItems);

export { itemColumns };

/** Returns the meals that match `condition` with their items, newest first. */
export async function selectMeals(orm: Orm, condition: SQL | undefined): Promise<Meal[]> {
  const mealRows = await orm
    .select(mealColumns)
    .from(meals)
    .where(condition)
    .orderBy(desc(meals.eatenAt));
  const itemRows = await orm
    .select({ mealId: mealItems.mealId, item: itemColumns })
    .from(meals)
    .innerJoin(mealItems, eq(mealItems.mealId, meals.id))
    .where(condition)
    .orderBy(mealItems.position);

  const mealsById = new Map<string, Meal>(mealRows.map((row) => [row.id, { ...row, items: [] }]));
  for (const row of itemRows) mealsById.get(row.mealId)?.items.push(row.item);
  return [...mealsById.values()];
}

function buildMealRow(meal: Meal): typeof meals.$inferSelect {
  const { items, ...fields } = meal;
  const names = [getMealTitle(meal), ...items.map((item) => item.name)];
  return {
    ...fields,
    title: getMealTitle(meal),
    estimatedCarbsG: getEstimatedCarbsG(meal),
    searchText: names.map(normalizeText).join('\n'),
    mealKey: getMealKey(meal),
  };
}

function buildItemRows(meal: Meal): (typeof mealItems.$inferSelect)[] {
  return meal.items.map((item, index) => ({
    ...item,
    mealId: meal.id,
    position: index,
    carbsG: getItemCarbsG(item),
    normalizedName: normalizeText(item.name),
  }));
}

/** Inserts `newMeals` with their items and derived columns. */
export async function insertMeals(orm: Orm, newMeals: readonly Meal[]): Promise<void> {
  await orm.insert(meals).select(buildRowsQuery(meals, newMeals.map(buildMealRow)));
  await orm.insert(mealItems).select(buildRowsQuery(mealItems, newMeals.flatMap(buildItemRows)));
}

export function insertMeal(orm: Orm, meal: Meal): Promise<void> {
  return insertMeals(orm, [meal]);
}
