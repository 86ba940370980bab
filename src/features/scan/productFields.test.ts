import { UNKNOWN_PRODUCT } from '@/domain/product';

import { convertToCarbsPer100G, getInitialProductForm, listPortionPresets } from './productFields';

const PRODUCT = { ...UNKNOWN_PRODUCT, barcode: '12345670', source: 'product', name: 'Soup' };

describe('getInitialProductForm', () => {
  it('marks the default of 100 as assumed when there is no serving size', () => {
    expect(getInitialProductForm(PRODUCT)).toMatchObject({
      portionG: '100',
      isPortionAssumed: true,
    });
  });

  it.each([
    [null, ''],
    [0, '0'],
  ])('shows the carb figure %s as "%s"', (carbsPer100G, expected) => {
    expect(getInitialProductForm({ ...PRODUCT, carbsPer100G }).carbsPer100G).toBe(expected);
  });

  it('marks the portion of an earlier scan as assumed', () => {
    expect(getInitialProductForm({ ...PRODUCT, userPortionG: 40 })).toMatchObject({
      portionG: '40',
      isPortionAssumed: true,
    });
  });
});

describe('listPortionPresets', () => {
  it('lists each amount once', () => {
    expect(listPortionPresets({ ...PRODUCT, servingG: 50, userPortionG: 50 })).toEqual([
      { label: '1 serving', amount: 50 },
      { label: '2 servings', amount: 100 },
    ]);
  });
});

describe('convertToCarbsPer100G', () => {
  it.each([
    ['22', '30', '73.33'],
    ['7,5', '250', '3'],
    ['0', '30', '0'],
    ['', '30', ''],
    ['22', '', ''],
    ['22', '0', ''],
  ])('converts "%s" g in a serving of "%s" g to "%s"', (carbsText, servingText, expected) => {
    expect(convertToCarbsPer100G(carbsText, servingText)).toBe(expected);
  });
});
