import { startOfDay } from 'date-fns/startOfDay';

import type { DayTotal } from '@/domain/dailyCarbs';
import type { Meal } from '@/domain/meal';

export type HistoryRow =
  | ({ type: 'day'; key: string } & DayTotal)
  | { type: 'meal'; key: string; meal: Meal; isFirst: boolean; isLast: boolean };

/**
 * Puts a heading before each day's `meals`. Totals come from `dayTotals`, because a page or a
 * search result may hold only a part of a day.
 */
export function buildHistoryRows(
  meals: readonly Meal[],
  dayTotals: readonly DayTotal[],
): HistoryRow[] {
  const totalsByDay = new Map(
    dayTotals.map(({ day, totalCarbsG }) => [day.getTime(), totalCarbsG]),
  );
  const entries = meals.map((meal) => ({ meal, dayMs: startOfDay(meal.eatenAt).getTime() }));

  return entries.flatMap(({ meal, dayMs }, index): HistoryRow[] => {
    const isFirst = entries[index - 1]?.dayMs !== dayMs;
    const isLast = entries[index + 1]?.dayMs !== dayMs;
    const mealRow: HistoryRow = { type: 'meal', key: meal.id, meal, isFirst, isLast };
    if (!isFirst) return [mealRow];
    const totalCarbsG = totalsByDay.get(dayMs) ?? null;
    return [{ type: 'day', key: String(dayMs), day: new Date(dayMs), totalCarbsG }, mealRow];
  });
}
