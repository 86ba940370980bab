import { screen } from '@testing-library/react-native';

import { fillField, pressButton, selectOption, toggleCheckbox } from '../support/actions';
import { launchSignedIn } from '../support/renderApp';

it('saves 15 g in 3 taps from Today, offline', async () => {
  await launchSignedIn({ scenarios: { network: 'offline' } });

  await pressButton('Quick carbs');
  await selectOption('15 g');
  await pressButton('Save');

  expect(await screen.findByLabelText('Carbs today: 15 g')).toBeOnTheScreen();
});

it('marks the entry as a low treatment', async () => {
  await launchSignedIn();

  await pressButton('Quick carbs');
  await fillField('Carbs', '12');
  await toggleCheckbox('Treating a low');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Quick carbs, 12 g carbs, 17:25 · Low treatment' }),
  ).toBeOnTheScreen();
});

it.each(['', '1001', 'abc'])('disables Save for %j', async (text) => {
  await launchSignedIn();

  await pressButton('Quick carbs');
  await fillField('Carbs', text);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
