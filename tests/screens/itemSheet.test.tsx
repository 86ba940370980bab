import { screen } from '@testing-library/react-native';

import { findMeal } from '@/db/mealRepository';
import { findUserProduct } from '@/db/userProductRepository';

import {
  changePortion,
  fillField,
  fillFood,
  pressButton,
  pressDialogButton,
  selectOption,
} from '../support/actions';
import { buildTestItem, buildTestMeal } from '../support/builders';
import { openReview } from '../support/openReview';

const cola = { name: 'Cola', foodId: 'cola', portionG: 330, carbsPer100G: 10, source: 'ai' };

it('marks an edited item as edited by the user', async () => {
  const { database, meal } = await openReview();

  await changePortion('Rice', '100');

  expect((await findMeal(database, meal.id)).items).toMatchObject([
    { edited: true, source: 'user', originalName: 'Rice' },
  ]);
});

it('leaves an item untouched when Done follows no change', async () => {
  const { database, meal } = await openReview();

  await pressButton(/^Rice/);
  await pressButton('Done');

  expect(await findMeal(database, meal.id)).toEqual(meal);
});

it('remembers a corrected figure for its barcode', async () => {
  const { database } = await openReview({
    items: [buildTestItem({ source: 'product', barcode: '12345670' })],
  });

  await pressButton(/^Rice/);
  await fillField('Carbs per 100 g', '60');
  await pressButton('Done');

  expect(await findUserProduct(database, '12345670')).toMatchObject({ carbsPer100G: 60 });
});

it('adds a food', async () => {
  await openReview();

  await pressButton('Add food');
  await fillFood('Peas', '80', '10');
  await pressButton('Done');

  expect(screen.getByLabelText('Meal total: 50 g carbs')).toBeOnTheScreen();
});

it('stays open with a message when the portion is emptied', async () => {
  await openReview();

  await changePortion('Rice', '');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 to 5000');
});

it('applies nothing when a change is discarded', async () => {
  await openReview();
  await pressButton(/^Rice/);
  await fillField('Portion weight', '100');

  await pressButton('Close');
  await pressDialogButton('Discard');

  expect(screen.getByLabelText('Meal total: 42 g carbs')).toBeOnTheScreen();
});

describe('portion', () => {
  it.each([
    ['Halve the portion', '41.5'],
    ['Double the portion', '166'],
    ['Increase portion weight', '85'],
    ['Decrease portion weight', '80'],
  ])('goes from 83 g by %j to %s g', async (buttonName, expected) => {
    await openReview({ items: [buildTestItem({ portionG: 83 })] });
    await pressButton(/^Rice/);

    await pressButton(buttonName);

    expect(screen.getByLabelText('Portion weight')).toHaveDisplayValue(expected);
  });

  it('can be the amount used last time', async () => {
    const meals = [
      buildTestMeal({ eatenAt: '2027-01-06T12:00', items: [buildTestItem({ portionG: 90 })] }),
      buildTestMeal({ eatenAt: '2027-01-07T12:00', items: [buildTestItem({ portionG: 220 })] }),
    ];
    await openReview({}, { meals });
    await pressButton(/^Rice/);

    await selectOption(/^Last time/);

    expect(screen.getByLabelText('Portion weight')).toHaveDisplayValue('220');
  });

  it('is no longer assumed once the user sets it', async () => {
    await openReview({ items: [buildTestItem({ isPortionAssumed: true })] });

    await changePortion('Rice', '100');

    expect(screen.queryByText('portion assumed')).not.toBeOnTheScreen();
  });

  it('stays assumed when only the carb figure is edited', async () => {
    await openReview({ items: [buildTestItem({ isPortionAssumed: true })] });

    await pressButton(/^Rice/);
    await fillField('Carbs per 100 g', '30');
    await pressButton('Done');

    expect(screen.getByText('portion assumed')).toBeOnTheScreen();
  });
});

describe('alternatives', () => {
  it('swaps the food and keeps a stated portion', async () => {
    await openReview({ items: [buildTestItem(cola)] });

    await pressButton(/^Cola/);
    await pressButton('Change to Diet cola');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /^Diet cola, 1 g carbs, 330 g/ })).toBeOnTheScreen();
  });

  it('replaces an assumed cooked portion with a typical dry one', async () => {
    await openReview({
      items: [buildTestItem({ foodId: 'cooked-white-rice', isPortionAssumed: true })],
    });

    await pressButton(/^Rice/);
    await pressButton(/^Change to Dry white rice/);

    expect(Number(screen.getByLabelText('Portion weight').props.value)).toBeLessThan(100);
  });
});

describe('an unrecognized phrase', () => {
  it('starts a new food with its words', async () => {
    await openReview({ unrecognizedPhrases: ['zorblax'] });

    await pressButton('Add zorblax');

    expect(screen.getByLabelText('Food name')).toHaveDisplayValue('zorblax');
  });

  it('loses its notice once it is added', async () => {
    await openReview({ unrecognizedPhrases: ['quux', 'zorblax'] });

    await pressButton('Add zorblax');
    await fillFood('zorblax', '10', '50');
    await pressButton('Done');

    expect(screen.getByText(/^Not counted/)).toHaveTextContent('Not counted: “quux”');
  });
});

describe('a remembered correction', () => {
  const meals = [
    buildTestMeal({ items: [buildTestItem({ portionG: 200, carbsPer100G: 32, edited: true })] }),
  ];

  it('is offered but not applied', async () => {
    await openReview({}, { meals });

    expect(await screen.findByText('Yours last time: 200 g · 32 g per 100 g')).toBeOnTheScreen();
    expect(screen.getByLabelText('Meal total: 42 g carbs')).toBeOnTheScreen();
  });

  it('includes a swap to another food', async () => {
    const dietCola = buildTestItem({
      name: 'Diet cola',
      originalName: 'Cola',
      portionG: 330,
      carbsPer100G: 0,
    });

    await openReview(
      { items: [buildTestItem(cola)] },
      { meals: [buildTestMeal({ items: [dietCola] })] },
    );

    expect(
      await screen.findByText('Yours last time: Diet cola, 330 g · 0 g per 100 g'),
    ).toBeOnTheScreen();
  });

  it('is never an item with stated carbs', async () => {
    const items = [buildTestItem({ carbsPer100G: 42.86, hasStatedCarbs: true })];

    await openReview({}, { meals: [buildTestMeal({ items })] });

    expect(screen.queryByText(/^Yours last time/)).not.toBeOnTheScreen();
  });

  it('is applied on request', async () => {
    await openReview({}, { meals });

    await pressButton('Use your figures for Rice');

    expect(screen.getByLabelText('Meal total: 64 g carbs')).toBeOnTheScreen();
  });
});
