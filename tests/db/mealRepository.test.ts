import {
  deleteMealRows,
  findMeal,
  listSavedMeals,
  storeMeal,
  updateDraft,
} from '@/db/mealRepository';
import { mealItems } from '@/db/schema/meals';
import { getDayRange } from '@/domain/dates';

import { buildTestItem, buildTestMeal, NOW } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { openDatabaseWithMeals } from '../support/openTestDiary';

it('reads back a meal with its items in order and its text unchanged', async () => {
  const items = ["Zucchini'); DROP TABLE meals;--", 'Äpfel 🍎', '100% rye'].map((name) =>
    buildTestItem({ name }),
  );
  const meal = buildTestMeal({ items, notes: 'Line one\n"Line two"' });
  const database = await openDatabaseWithMeals([meal]);

  expect(await findMeal(database, meal.id)).toEqual(meal);
});

it('lists the saved meals of the local day, newest first', async () => {
  const times = ['2027-01-07T23:59', '2027-01-08T00:00', '2027-01-08T23:59', '2027-01-09T00:00'];
  const meals = times.map((eatenAt) => buildTestMeal({ eatenAt }));
  const database = await openDatabaseWithMeals([...meals, buildTestMeal({ status: 'draft' })]);

  expect(await listSavedMeals(database, getDayRange(new Date(NOW)))).toEqual([meals[2], meals[1]]);
});

it('deletes the items with their meal', async () => {
  const meal = buildTestMeal();
  const database = await openDatabaseWithMeals([meal]);

  await deleteMealRows(database, meal.id);

  expect(await database.read((orm) => orm.select().from(mealItems))).toEqual([]);
});

it.each([/insert into "meals"/, /insert into "meal_items"/, /COMMIT/])(
  'keeps the stored meal when the disk fails at %s',
  async (statementPattern) => {
    const services = createTestServices();
    const meal = buildTestMeal();
    const database = await openDatabaseWithMeals([meal], services);
    services.databaseFiles.failStatements(statementPattern);

    await expect(storeMeal(database, { ...meal, notes: 'Edited' })).rejects.toThrow();

    expect(await findMeal(database, meal.id)).toEqual(meal);
  },
);

it('ignores a draft update that arrives after the meal was saved', async () => {
  const meal = buildTestMeal();
  const database = await openDatabaseWithMeals([meal]);

  await updateDraft(database, { ...meal, status: 'draft' });

  expect(await findMeal(database, meal.id)).toEqual(meal);
});

it('ignores a draft update that arrives after the draft was deleted', async () => {
  const draft = buildTestMeal({ status: 'draft' });
  const database = await openDatabaseWithMeals([]);

  await updateDraft(database, draft);

  expect(await findMeal(database, draft.id)).toBeNull();
});
