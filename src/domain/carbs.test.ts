import fc from 'fast-check';

import {
  getEstimatedCarbsG,
  getFinalCarbsG,
  getItemCarbsG,
  hasCarbTotal,
  isTotalIncomplete,
} from './carbs';

describe('getItemCarbsG', () => {
  it.each([
    [150, 28, 42],
    [125, 64.6, 80.8],
    [15, 57.5, 8.6],
    [1, 5, 0.1],
    [0, 50, 0],
    [5000, 100, 5000],
  ])('gives %d g at %d per 100 g as %d g', (portionG, carbsPer100G, expected) => {
    expect(getItemCarbsG({ portionG, carbsPer100G })).toBe(expected);
  });

  it('equals integer arithmetic that rounds half up', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 1000 }),
      fc.integer({ min: 0, max: 1000 }),
      (portionStepCount, carbTenths) => {
        const portionG = portionStepCount * 5;
        const expectedTenths = Math.floor((portionG * carbTenths + 50) / 100);

        expect(getItemCarbsG({ portionG, carbsPer100G: carbTenths / 10 })).toBe(
          expectedTenths / 10,
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('meal totals', () => {
  const items = [
    { portionG: 1, carbsPer100G: 5 },
    { portionG: 3, carbsPer100G: 5 },
  ];

  it('sums the rounded items without a binary error', () => {
    expect(getEstimatedCarbsG({ items })).toBe(0.3);
  });

  it('takes an override of 0 as the final total', () => {
    expect(getFinalCarbsG({ items, overrideCarbsG: 0 })).toBe(0);
  });

  it('has no total without items or an override', () => {
    expect(hasCarbTotal({ items: [], overrideCarbsG: null })).toBe(false);
  });

  it.each([
    [{ unrecognizedPhrases: ['zorblax'], droppedItemCount: 0, overrideCarbsG: null }, true],
    [{ unrecognizedPhrases: [], droppedItemCount: 1, overrideCarbsG: null }, true],
    [{ unrecognizedPhrases: ['zorblax'], droppedItemCount: 0, overrideCarbsG: 40 }, false],
    [{ unrecognizedPhrases: [], droppedItemCount: 0, overrideCarbsG: null }, false],
  ])('rates %j as incomplete: %s', (meal, expected) => {
    expect(isTotalIncomplete(meal)).toBe(expected);
  });
});
