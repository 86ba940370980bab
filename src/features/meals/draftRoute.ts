import type { Href } from 'expo-router';

import type { Meal } from '@/domain/meal';

/** Returns the screen for the next step of `draft`. */
export function getDraftRoute(draft: Meal): Href {
  const params = { mealId: draft.id };
  if (draft.audioUri) return { pathname: '/voice', params };
  return { pathname: draft.pendingAnalysis ? '/analysis' : '/review', params };
}
