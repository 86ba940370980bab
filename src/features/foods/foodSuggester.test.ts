import { createFoodSuggester } from './foodSuggester';

function suggestNames(query, ownNames = []) {
  const ownFoods = ownNames.map((name) => ({ name, carbsPer100G: 10 }));
  return createFoodSuggester(ownFoods, false)(query).map((suggestion) => suggestion.name);
}

it.each([
  ['banana', 'Banana'],
  ['BANA', 'Banana'],
  ['bananna', 'Banana'],
  ['brocolli', /broccoli/i],
  ['juice orange', 'Orange juice'],
  ['coke', 'Cola'],
  ['bananas', /^Banana$/],
  ['strawberry', /^Strawberries$/],
  ['bagle', /^Bagel$/],
  ['2 apples', /^Apple$/],
  ['crêpe', /cr[eê]pe/i],
])('suggests for %j first %s', (query, expectedName) => {
  expect(suggestNames(query)[0]).toMatch(expectedName);
});

it.each(['', 'b', '(((', 'qqqqqqqq'])('suggests nothing for %j', (query) => {
  expect(suggestNames(query)).toEqual([]);
});

it('puts own foods before catalog foods', () => {
  expect(suggestNames('banana', ['Café banana loaf']).slice(0, 2)).toEqual([
    'Café banana loaf',
    'Banana',
  ]);
});

it('leaves out a near match among own foods when the catalog matches exactly', () => {
  expect(suggestNames('rice', ['Juice'])).not.toContain('Juice');
});
