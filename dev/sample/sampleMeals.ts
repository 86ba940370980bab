import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { getEstimatedCarbsG } from '@/domain/carbs';
import type { Meal } from '@/domain/meal';
import { buildMeal, buildMealItem } from '@/domain/mealDefaults';

import { SAMPLE_SLOTS, type SampleFood } from './sampleMenus';

export interface SamplePeriod {
  now: Date;
  dayCount: number;
}

const UNLOGGED_DAYS_AGO = 3;

function buildSampleMeal(
  userId: string,
  eatenAt: Date,
  foods: SampleFood[],
  isAdjusted: boolean,
): Meal {
  const id = `sample-meal-${eatenAt.getTime()}`;
  const items = foods.map(([emoji, name, portionG, carbsPer100G], index) =>
    buildMealItem(`${id}-${index}`, { emoji, name, portionG, carbsPer100G, source: 'ai' }),
  );
  const meal = buildMeal(id, eatenAt, {
    userId,
    inputMethod: 'manual',
    status: 'saved',
    confidence: 'medium',
    items,
  });
  return isAdjusted ? { ...meal, overrideCarbsG: Math.round(getEstimatedCarbsG(meal)) + 4 } : meal;
}

/** Returns the same meals for the same `period`, oldest first. */
export function buildSampleMeals(userId: string, { now, dayCount }: SamplePeriod): Meal[] {
  const meals: Meal[] = [];
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    if (daysAgo === UNLOGGED_DAYS_AGO) continue;
    for (const [slotIndex, { minuteOfDay, menus }] of SAMPLE_SLOTS.entries()) {
      const delayMinutes = ((daysAgo * 5 + 3) % 8) * 5;
      const eatenAt = addMinutes(startOfDay(subDays(now, daysAgo)), minuteOfDay + delayMinutes);
      const isAdjusted = (daysAgo + slotIndex) % 7 === 0;
      if (eatenAt <= now)
        meals.push(
          buildSampleMeal(userId, eatenAt, menus[daysAgo % menus.length] ?? [], isAdjusted),
        );
    }
  }
  return meals;
}
