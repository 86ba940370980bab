import { UNKNOWN_PRODUCT } from '@/domain/product';

import { getInitialProductForm } from './productFields';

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

  it('keeps the prepared label when it truncates a long name', () => {
    const { name } = getInitialProductForm({ ...PRODUCT, name: 'a'.repeat(200), isPrepared: true });

    expect(name).toBe(`${'a'.repeat(68)}… (prepared)`);
  });
});
