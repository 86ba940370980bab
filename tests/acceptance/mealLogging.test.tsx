import { screen } from '@testing-library/react-native';

import { fillField, fillFood, pressButton, toggleCheckbox } from '../support/actions';
import { buildTestMeal } from '../support/builders';
import { launchApp, launchSignedIn } from '../support/renderApp';

describe('acceptance check 1: disclaimer gate', () => {
  it('disables Continue until the box is ticked', async () => {
    await launchApp();

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('leads to Sign-in once the box is ticked', async () => {
    await launchApp();

    await toggleCheckbox('I understand and will check each estimate');
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('acceptance check 2: empty start', () => {
  it('shows no meals and a total of 0 g', async () => {
    await launchSignedIn();

    expect(screen.getByText('No meals yet today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Carbs today: 0 g')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: manual entry', () => {
  it('lists 150 g of rice at 28 g per 100 g as 42 g', async () => {
    await launchSignedIn({ scenarios: { network: 'offline' } });

    await pressButton('Manual');
    await fillFood('rice', '150', '28');
    await pressButton('Continue');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^rice, 42 g carbs/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Carbs today: 42 g')).toBeOnTheScreen();
  });
});

describe('acceptance check 4: override', () => {
  it('shows 50 g with the adjusted marker', async () => {
    await launchSignedIn({ meals: [buildTestMeal()] });

    await pressButton(/^Rice, 42 g carbs/);
    await pressButton('Edit');
    await pressButton('Set the total myself');
    await fillField('Total carbs', '50');
    await pressButton('Done');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Rice, 50 g carbs/ })).toHaveTextContent(
      /adjusted/,
    );
    expect(screen.getByLabelText('Carbs today: 50 g')).toBeOnTheScreen();
  });
});
