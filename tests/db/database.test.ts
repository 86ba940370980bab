import { findMeal, storeMeal } from '@/db/mealRepository';
import { insertMeal } from '@/db/mealRows';

import { buildTestMeal } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { openTestDiary } from '../support/openTestDiary';

function insertAndFail(database, meal) {
  return database.write(async (orm) => {
    await insertMeal(orm, meal);
    throw new Error('Interrupted');
  });
}

it('rolls back a write that fails', async () => {
  const { database } = await openTestDiary(createTestServices());
  const meal = buildTestMeal();

  await expect(insertAndFail(database, meal)).rejects.toThrow('Interrupted');

  expect(await findMeal(database, meal.id)).toBeNull();
});

it('keeps a concurrent write when another one fails', async () => {
  const { database } = await openTestDiary(createTestServices());
  const meal = buildTestMeal();

  await Promise.allSettled([insertAndFail(database, buildTestMeal()), storeMeal(database, meal)]);

  expect(await findMeal(database, meal.id)).toEqual(meal);
});

it('finishes queued writes before closing', async () => {
  const services = createTestServices();
  const { database } = await openTestDiary(services);
  const meal = buildTestMeal();

  await Promise.all([storeMeal(database, meal), database.close()]);

  const reopenedDiary = await openTestDiary(services);
  expect(await findMeal(reopenedDiary.database, meal.id)).toEqual(meal);
});
