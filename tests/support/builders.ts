import { randomUUID } from 'node:crypto';

import { buildMeal, buildMealItem } from '@/domain/mealDefaults';

import { TEST_SESSION } from './fakeAuthService';

/** The local time at which screen tests run: Friday 8 January 2027. */
export const NOW = '2027-01-08T17:25';

const userId = TEST_SESSION.user.id;

/** 150 g of rice, which has 42 g of carbs. */
export function buildTestItem(fields = {}) {
  return buildMealItem(randomUUID(), {
    name: 'Rice',
    portionG: 150,
    carbsPer100G: 28,
    source: 'user',
    ...fields,
  });
}

/** A saved meal. `eatenAt` is a local time. */
export function buildTestMeal({ eatenAt = '2027-01-08T12:00', ...fields } = {}) {
  return buildMeal(randomUUID(), new Date(eatenAt), {
    userId,
    inputMethod: 'manual',
    status: 'saved',
    items: [buildTestItem()],
    ...fields,
  });
}

/** A typed meter reading. `takenAt` is a local time. */
export function buildTestReading({ takenAt = '2027-01-08T12:00', ...fields } = {}) {
  return {
    id: randomUUID(),
    userId,
    takenAt: new Date(takenAt).toISOString(),
    valueMgDl: 100,
    source: 'manual',
    importBatchId: null,
    deviceKind: 'meter',
    sensorLimitFlag: null,
    ...fields,
  };
}
