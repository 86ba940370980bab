import { and, desc, inArray, type SQL, sql } from 'drizzle-orm';

import { type DayTotal, listDailyCarbs } from '@/domain/dailyCarbs';
import type { TimeRange } from '@/domain/dates';
import type { Meal } from '@/domain/meal';
import { normalizeText } from '@/domain/text';

import { isInRange, isSaved } from './conditions';
import type { Database } from './database';
import { selectMeals } from './mealRows';
import { meals } from './schema/meals';

const PAGE_SIZE = 60;

/** Selects the saved meals of a range, or those of any date whose title or foods contain every word. */
export type MealFilter = { range: TimeRange } | { searchText: string };

export interface MealPage {
  /** Newest first. */
  meals: Meal[];
  /** The number of matches on all pages. */
  totalCount: number;
  nextOffset: number | null;
}

function buildCondition(filter: MealFilter): SQL | undefined {
  if ('range' in filter) return and(isSaved, isInRange(meals.eatenAt, filter.range));

  // Unlike LIKE, instr has no wildcard characters.
  const words = normalizeText(filter.searchText).split(' ');
  return and(isSaved, ...words.map((word) => sql`instr(${meals.searchText}, ${word}) > 0`));
}

export function getMealPage(database: Database, filter: MealFilter, offset = 0): Promise<MealPage> {
  const condition = buildCondition(filter);
  return database.read(async (orm) => {
    const totalCount = await orm.$count(meals, condition);
    const pageIds = orm
      .select({ id: meals.id })
      .from(meals)
      .where(condition)
      .orderBy(desc(meals.eatenAt))
      .limit(PAGE_SIZE)
      .offset(offset);
    return {
      meals: totalCount > offset ? await selectMeals(orm, inArray(meals.id, pageIds)) : [],
      totalCount,
      nextOffset: offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : null,
    };
  });
}

/** Returns the total of every local day in `range`, oldest first, without loading any items. */
export async function listDayTotals(database: Database, range: TimeRange): Promise<DayTotal[]> {
  const { eatenAt, overrideCarbsG, estimatedCarbsG } = meals;
  const rows = await database.read((orm) =>
    orm
      .select({ eatenAt, carbsG: sql<number>`coalesce(${overrideCarbsG}, ${estimatedCarbsG})` })
      .from(meals)
      .where(buildCondition({ range })),
  );
  return listDailyCarbs(rows, range, (row) => row.carbsG).map(({ day, totalCarbsG }) => ({
    day,
    totalCarbsG,
  }));
}
