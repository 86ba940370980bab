import { subHours } from 'date-fns/subHours';

import { getMealPage, listDayTotals } from '@/db/historyRepository';
import { getDayRange } from '@/domain/dates';

import { buildTestItem, buildTestMeal, NOW } from '../support/builders';
import { openDatabaseWithMeals } from '../support/openTestDiary';

describe('getMealPage', () => {
  it.each([
    ['CREME brulee', ['Crème brûlée']],
    ['mílk', ['Milk 2%']],
    ['rice brown', ['Brown rice']],
    ['%', ['Milk 2%']],
    ['_', ['my_bar']],
    ["' or 1=1 --", []],
  ])('finds for "%s" the foods %j', async (searchText, expected) => {
    const names = ['Crème brûlée', 'Milk 2%', 'Brown rice', 'my_bar'];
    const database = await openDatabaseWithMeals(
      names.map((name) =>
        buildTestMeal({ customTitle: 'Lunch', items: [buildTestItem({ name })] }),
      ),
    );

    const page = await getMealPage(database, { searchText });

    expect(page.meals.map((meal) => meal.items[0].name)).toEqual(expected);
  });

  it('leaves drafts out', async () => {
    const database = await openDatabaseWithMeals([buildTestMeal({ status: 'draft' })]);

    expect((await getMealPage(database, { searchText: 'rice' })).totalCount).toBe(0);
  });

  it('returns every meal once across pages, newest first', async () => {
    const meals = Array.from({ length: 70 }, (_value, index) =>
      buildTestMeal({ eatenAt: subHours(NOW, index) }),
    );
    const database = await openDatabaseWithMeals(meals);

    const firstPage = await getMealPage(database, { searchText: 'rice' });
    const lastPage = await getMealPage(database, { searchText: 'rice' }, firstPage.nextOffset);

    expect([...firstPage.meals, ...lastPage.meals]).toEqual(meals);
    expect(lastPage).toMatchObject({ totalCount: 70, nextOffset: null });
  });
});

describe('listDayTotals', () => {
  it('sums the final totals of saved meals and low treatments', async () => {
    const database = await openDatabaseWithMeals([
      buildTestMeal(),
      buildTestMeal({ overrideCarbsG: 0 }),
      buildTestMeal({ items: [], overrideCarbsG: 15, isLowTreatment: true }),
      buildTestMeal({ status: 'draft' }),
    ]);

    expect(await listDayTotals(database, getDayRange(new Date(NOW)))).toMatchObject([
      { totalCarbsG: 57 },
    ]);
  });
});
