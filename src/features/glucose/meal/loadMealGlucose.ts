import type { Database } from '@/db/database';
import { listSavedMeals } from '@/db/mealRepository';
import { listSamples } from '@/db/readingRepository';
import type { Meal } from '@/domain/meal';
import { getMealResponse, getMealWindow, type MealResponse } from '@/domain/mealResponse';

export interface MealGlucose {
  response: MealResponse;
  /** The saved meals in the window, including the meal itself. */
  meals: Meal[];
}

export async function loadMealResponse(database: Database, eatenAt: string): Promise<MealResponse> {
  return getMealResponse(eatenAt, await listSamples(database, getMealWindow(eatenAt)));
}

export async function loadMealGlucose(database: Database, eatenAt: string): Promise<MealGlucose> {
  return {
    response: await loadMealResponse(database, eatenAt),
    meals: await listSavedMeals(database, getMealWindow(eatenAt)),
  };
}
