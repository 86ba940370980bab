import { UNKNOWN_PRODUCT } from '@/domain/product';

import { parseProductResponse } from './productResponse';

function parseProduct(product) {
  return parseProductResponse({ status: 1, product });
}

it('accepts a product with no fields', () => {
  expect(parseProduct({})).toEqual(UNKNOWN_PRODUCT);
});

describe('carbohydrate', () => {
  it.each([
    [57.5, 57.5],
    ['57.5', 57.5],
    [0, 0],
    ['0', 0],
    [100, 100],
  ])('reads %j as %d', (value, expected) => {
    expect(parseProduct({ nutriments: { carbohydrates_100g: value } }).carbsPer100G).toBe(expected);
  });

  it.each([undefined, null, '', ' ', 'traces', false, -1, 100.1, 57_500])(
    'is unknown for %j',
    (value) => {
      expect(parseProduct({ nutriments: { carbohydrates_100g: value } }).carbsPer100G).toBeNull();
    },
  );

  it.each([
    [{ carbohydrates_100g: 60, 'carbohydrates-total_100g': 68 }, 60, false, false],
    [{ 'carbohydrates-total_100g': 68, fiber_100g: 8 }, 68, true, false],
    [{ carbohydrates_100g: 60, carbohydrates_prepared_100g: 6 }, 60, false, false],
    [{ carbohydrates_prepared_100g: 6 }, 6, false, true],
    [{ 'carbohydrates-total_prepared_100g': 7 }, 7, true, true],
    [{ carbohydrates_100g: 600, carbohydrates_prepared_100g: 60 }, null, false, false],
  ])(
    'selects and labels the figure in %j',
    (nutriments, carbsPer100G, includesFiber, isPrepared) => {
      expect(parseProduct({ nutriments })).toMatchObject({
        carbsPer100G,
        includesFiber,
        isPrepared,
      });
    },
  );

  it.each([
    [{ carbohydrates_100g: 0, sugars_100g: 48 }, null],
    [{ carbohydrates_100g: 5.75, sugars_100g: '56.3' }, null],
    [{ carbohydrates_prepared_100g: 0, sugars_prepared_100g: 9 }, null],
    [{ carbohydrates_100g: 10.6, sugars_100g: 11 }, 10.6],
    [{ carbohydrates_prepared_100g: 10, sugars_100g: 75 }, 10],
  ])('compares the figure in %j with its sugars, and reads %j', (nutriments, expected) => {
    expect(parseProduct({ nutriments }).carbsPer100G).toBe(expected);
  });

  it('ignores a figure estimated from the ingredients', () => {
    expect(
      parseProduct({ nutriments_estimated: { carbohydrates_100g: 40 } }).carbsPer100G,
    ).toBeNull();
  });
});

describe('serving', () => {
  it.each([
    [15, 15],
    ['15', 15],
    [0, null],
    [null, null],
    ['', null],
    [250_000, null],
  ])('reads the quantity %j as %j', (quantity, expected) => {
    expect(parseProduct({ serving_quantity: quantity }).servingG).toBe(expected);
  });

  it.each([
    [{ serving_quantity_unit: 'ml', nutrition_data_per: '100g' }, 'ml', 250],
    [{ nutrition_data_per: '100ml' }, 'ml', 250],
    [{ serving_quantity_unit: 'g', nutrition_data_per: '100ml' }, 'ml', null],
    [{ nutrition_data_per: 'serving' }, 'g', 250],
  ])('takes its unit from %j', (fields, portionUnit, servingG) => {
    expect(parseProduct({ serving_quantity: 250, ...fields })).toMatchObject({
      portionUnit,
      servingG,
    });
  });
});
