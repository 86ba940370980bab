import { getMealTitle } from './mealTitle';

function buildItems(carbsByName) {
  return Object.entries(carbsByName).map(([name, carbsPer100G]) => ({
    name,
    portionG: 100,
    carbsPer100G,
  }));
}

it.each([
  [{ 'Pasta, cooked': 30 }, 'Pasta'],
  [{ Toast: 20, Juice: 25 }, 'Toast & Juice'],
  [{ Butter: 0, Toast: 20, Juice: 25 }, 'Toast & Juice +1'],
  [{}, 'Quick carbs'],
])('titles %j as %j', (carbsByName, expected) => {
  expect(getMealTitle({ customTitle: '', items: buildItems(carbsByName) })).toBe(expected);
});

it('prefers the custom title', () => {
  expect(getMealTitle({ customTitle: 'Sunday lunch', items: buildItems({ Rice: 28 }) })).toBe(
    'Sunday lunch',
  );
});

it('limits the default title to 80 characters', () => {
  const items = buildItems({ ['a'.repeat(60)]: 10, ['b'.repeat(60)]: 10 });

  expect(getMealTitle({ customTitle: '', items })).toHaveLength(80);
});
