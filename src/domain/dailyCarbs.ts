import { startOfDay } from 'date-fns/startOfDay';

import { getDayRange, type TimeRange } from './dates';
import { roundToOneDecimal, sumValues } from './numbers';

export interface DayTotal {
  /** The start of the local day. */
  day: Date;
  /** Includes low treatments. Null for a day with nothing logged, which is not a day with 0 g. */
  totalCarbsG: number | null;
}

export interface DailyCarbs<Entry> extends DayTotal {
  /** In the order in which they were passed. */
  meals: Entry[];
}

export interface DailyAverage {
  averageCarbsG: number | null;
  dayCount: number;
}

/** Returns every local day of `range`, oldest first, with its meals and their total. */
export function listDailyCarbs<Entry extends { eatenAt: string }>(
  meals: readonly Entry[],
  range: TimeRange,
  getCarbsG: (meal: Entry) => number,
): DailyCarbs<Entry>[] {
  const mealsByDay = new Map<number, Entry[]>();
  for (let day = startOfDay(range.start); day < range.end; day = getDayRange(day).end) {
    mealsByDay.set(day.getTime(), []);
  }
  for (const meal of meals) mealsByDay.get(startOfDay(meal.eatenAt).getTime())?.push(meal);

  return Array.from(mealsByDay, ([dayMs, dayMeals]) => ({
    day: new Date(dayMs),
    meals: dayMeals,
    totalCarbsG: dayMeals.length > 0 ? roundToOneDecimal(sumValues(dayMeals.map(getCarbsG))) : null,
  }));
}

/** Returns the days that count toward an average: those that are logged and over at `now`. */
export function listFullDays<Day extends DayTotal>(days: readonly Day[], now: Date): Day[] {
  const today = startOfDay(now);
  return days.filter(({ day, totalCarbsG }) => totalCarbsG !== null && day < today);
}

export function getDailyAverage(days: readonly DayTotal[], now: Date): DailyAverage {
  const totalsG = listFullDays(days, now).flatMap(({ totalCarbsG }) => totalCarbsG ?? []);
  const dayCount = totalsG.length;
  return {
    averageCarbsG: dayCount > 0 ? roundToOneDecimal(sumValues(totalsG) / dayCount) : null,
    dayCount,
  };
}
