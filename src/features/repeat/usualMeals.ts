import { subDays } from 'date-fns/subDays';

import type { Database } from '@/db/database';
import {
  listFavoriteOccasions,
  listMealsByIds,
  listOccasions,
  type MealOccasion,
} from '@/db/repeatedMealRepository';
import type { Meal } from '@/domain/meal';

const HISTORY_DAY_COUNT = 30;
const MAX_HOUR_DISTANCE = 2;
const MIN_OCCASION_COUNT = 2;
const MAX_FREQUENT_MEAL_COUNT = 5;

function isNearHour(occasion: MealOccasion, hour: number): boolean {
  const distance = Math.abs(new Date(occasion.eatenAt).getHours() - hour);
  return Math.min(distance, 24 - distance) <= MAX_HOUR_DISTANCE;
}

/**
 * Returns every favorite, and the latest occasion of each meal that is often eaten around `hour`.
 * Meals eaten most often around `hour` come first. `recentOccasions` must be newest first.
 */
function rankUsualOccasions(
  favorites: MealOccasion[],
  recentOccasions: MealOccasion[],
  hour: number,
): MealOccasion[] {
  const candidatesByKey = new Map(
    favorites.map((occasion) => [occasion.mealKey, { occasion, isFavorite: true, count: 0 }]),
  );
  for (const occasion of recentOccasions) {
    if (!isNearHour(occasion, hour)) continue;
    const candidate = candidatesByKey.get(occasion.mealKey) ?? {
      occasion,
      isFavorite: false,
      count: 0,
    };
    candidatesByKey.set(occasion.mealKey, { ...candidate, count: candidate.count + 1 });
  }

  const candidates = [...candidatesByKey.values()].sort(
    (first, second) => second.count - first.count,
  );
  const frequentCandidates = candidates
    .filter(({ isFavorite, count }) => !isFavorite && count >= MIN_OCCASION_COUNT)
    .slice(0, MAX_FREQUENT_MEAL_COUNT);
  return candidates
    .filter((candidate) => candidate.isFavorite || frequentCandidates.includes(candidate))
    .map((candidate) => candidate.occasion);
}

export async function listUsualMeals(database: Database, now: Date): Promise<Meal[]> {
  const favorites = await listFavoriteOccasions(database);
  const recentOccasions = await listOccasions(database, subDays(now, HISTORY_DAY_COUNT));
  const mealIds = rankUsualOccasions(favorites, recentOccasions, now.getHours()).map(
    (occasion) => occasion.id,
  );
  return listMealsByIds(database, mealIds);
}
