import { screen } from '@testing-library/react-native';

import {
  fillField,
  fillFood,
  goBack,
  pressButton,
  pressDialogButton,
  selectOption,
} from '../support/actions';
import { buildTestItem, buildTestMeal } from '../support/builders';
import { launchSignedIn } from '../support/renderApp';

async function openManual(options) {
  const app = await launchSignedIn(options);
  await pressButton('Manual');
  return app;
}

it('disables Continue while the form is empty', async () => {
  await openManual();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('converts a figure per serving', async () => {
  await openManual();

  await pressButton('Enter per serving');
  await fillField('Serving size', '40');
  await fillField('Carbs per serving', '22');

  expect(screen.getByLabelText('Carbs per 100 g')).toHaveDisplayValue('55');
});

it('accepts a decimal comma', async () => {
  await openManual();

  await fillFood('Oats', '125', '64,6');

  expect(screen.getByText('80.8 g carbs')).toBeOnTheScreen();
});

it.each([
  ['Rice', '5001', '28', 'Enter 0 to 5000'],
  ['Rice', '1,000', '28', 'Enter 0 to 5000, such as 30 or 7.5'],
  ['Rice', '150', '101', 'Enter 0 to 100'],
  ['Rice', '150', '', 'Enter 0 to 100'],
  ['', '150', '28', 'Enter a name'],
])('stays on the row %j, %j, %j with the error %j', async (name, portion, carbs, expectedError) => {
  await openManual();

  await fillFood(name, portion, carbs);
  await pressButton('Continue');

  expect(screen.getAllByRole('alert')[0]).toHaveTextContent(expectedError);
});

it('clears the footer error once the row is complete', async () => {
  await openManual();
  await fillFood('Rice', '150', '');
  await pressButton('Continue');
  const footerError = screen.getByText('Complete or remove the marked food.');

  await fillField('Carbs per 100 g', '28');

  expect(footerError).not.toBeOnTheScreen();
});

it('keeps typed rows and adds the analyzed items after them', async () => {
  await openManual();

  await fillField('Describe your meal', 'pasta and sauce');
  await fillFood('my bread', '33', '47.5');
  await pressButton('Continue');

  const rows = await screen.findAllByRole('button', { name: /source:/ });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'my bread, 15.7 g carbs, 33 g · 47.5 g per 100 g, source: You',
    'Pasta, 60 g carbs, 200 g · 30 g per 100 g, source: AI',
    'Sauce, 8 g carbs, 100 g · 8 g per 100 g, source: AI',
  ]);
});

it('removes the chosen row and keeps the others', async () => {
  await openManual();
  await fillFood('Rice', '150', '28');
  await pressButton('Add food');
  await fillFood('Peas', '80', '10');

  await pressButton('Remove Rice');
  await pressButton('Continue');

  expect(await screen.findByLabelText('Meal total: 8 g carbs')).toBeOnTheScreen();
});

it('shows an unanalyzed description as not counted', async () => {
  await openManual({ scenarios: { network: 'offline' } });
  await fillField('Describe your meal', 'naan');
  await fillFood('Rice', '150', '28');
  await pressButton('Continue');

  await pressButton('Enter manually');
  await pressButton('Count only these foods');

  expect(await screen.findByText('Not counted: “naan”')).toBeOnTheScreen();
});

it('keeps the text when the user declines to discard it', async () => {
  await openManual();
  await fillField('Describe your meal', 'toast');

  await goBack();
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Describe your meal')).toHaveDisplayValue('toast');
});

describe('food search', () => {
  it.each([
    [false, '22.7'],
    [true, '21'],
  ])('with subtractsFiber %s, fills in %s g for a banana', async (subtractsFiber, expected) => {
    await openManual({ profile: { subtractsFiber } });

    await fillField('Food name', 'bananna');
    await pressButton(/^Use Banana,/);

    expect(screen.getByLabelText('Carbs per 100 g')).toHaveDisplayValue(expected);
  });

  it('fills in the figure of an own food', async () => {
    await openManual({
      meals: [buildTestMeal({ items: [buildTestItem({ name: 'Bakery loaf', carbsPer100G: 44 })] })],
    });

    await fillField('Food name', 'bakery');
    await pressButton(/^Use your Bakery loaf/);

    expect(screen.getByLabelText('Carbs per 100 g')).toHaveDisplayValue('44');
  });

  it('adds a household unit with each tap', async () => {
    await openManual();
    await fillField('Food name', 'rice');
    await pressButton(/^Use Cooked white rice,/);

    await selectOption(/^1 cup,/);
    await selectOption(/^1 cup,/);
    await selectOption(/^2 × cup,/);

    expect(screen.getByLabelText('Portion weight')).toHaveDisplayValue('474');
  });

  it('fills in the weight of a household portion', async () => {
    await openManual();
    await fillField('Food name', 'rice');
    await pressButton(/^Use Cooked white rice,/);

    await selectOption(/^1 cup,/);

    expect(screen.getByLabelText('Portion weight')).toHaveDisplayValue('158');
  });
});
