import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime } from './actions';
import { buildTestItem, buildTestMeal, NOW } from './builders';
import { launchSignedIn } from './renderApp';

/** Opens Review on a draft with `fields`. By default it is an analyzed 150 g of rice. */
export async function openReview(fields = {}, { meals = [], ...options } = {}) {
  const meal = buildTestMeal({
    status: 'draft',
    eatenAt: NOW,
    confidence: 'medium',
    items: [buildTestItem({ source: 'ai' })],
    ...fields,
  });
  const app = await launchSignedIn({ meals: [meal, ...meals], ...options });
  await act(() => router.navigate({ pathname: '/review', params: { mealId: meal.id } }));
  await advanceTime(0);
  return { ...app, meal };
}
