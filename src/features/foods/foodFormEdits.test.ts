import { EMPTY_FOOD_FORM } from './foodForm';
import { applyFoodOption, applyTypedName } from './foodFormEdits';

describe('applyFoodOption', () => {
  const form = { ...EMPTY_FOOD_FORM, foodId: 'american-biscuit', portionG: '180' };
  const digestive = { name: 'Digestive', foodId: 'digestive', carbsPer100G: 64 };
  const alternatives = [
    { foodId: 'american-biscuit', portionG: 180, isPortionAssumed: false },
    { foodId: 'digestive', portionG: 60, isPortionAssumed: false },
  ];

  it('converts an analyzed count to the weight of the new food', () => {
    expect(applyFoodOption(form, digestive, alternatives).portionG).toBe('60');
  });

  it('keeps a portion that the user set', () => {
    expect(applyFoodOption({ ...form, portionG: '45' }, digestive, alternatives).portionG).toBe(
      '45',
    );
  });

  it('marks an analyzed weight as assumed when it cannot be converted', () => {
    const option = { ...digestive, foodId: null };

    expect(applyFoodOption(form, option, alternatives)).toMatchObject({
      portionG: '180',
      isPortionAssumed: true,
    });
  });
});

describe('applyTypedName', () => {
  it.each([
    ['cola', ''],
    [null, '10.4'],
  ])('with foodId %s, leaves the carb figure as %j', (foodId, expected) => {
    const form = { ...EMPTY_FOOD_FORM, foodId, carbsPer100G: '10.4' };

    expect(applyTypedName(form, 'Diet cola').carbsPer100G).toBe(expected);
  });
});
