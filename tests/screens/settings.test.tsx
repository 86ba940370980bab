import { fireEvent, screen } from '@testing-library/react-native';

import { getProfile } from '@/db/profileRepository';

import { confirmDeletion, launchSettings, restartApp } from '../support/accountActions';
import {
  advanceTime,
  fillField,
  pressButton,
  pressDialogButton,
  selectOption,
} from '../support/actions';
import { buildTestMeal } from '../support/builders';

it.each([
  ['mmol/L', { glucoseUnit: 'mmol/L', isGlucoseUnitConfirmed: true }],
  ['Leave fibre out', { subtractsFiber: true, isFiberSettingConfirmed: true }],
])('stores the option "%s" in the profile', async (name, expected) => {
  const { database } = await launchSettings();

  await selectOption(name);

  expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(await getProfile(database)).toMatchObject(expected);
});

it('keeps the previous unit when the new one cannot be stored', async () => {
  const { services } = await launchSettings();
  services.databaseFiles.failStatements(/update "user_profile"/);

  await selectOption('mmol/L');
  await pressDialogButton('OK');

  expect(screen.getByRole('radio', { name: 'mg/dL' })).toBeChecked();
});

it('applies the chosen appearance after a restart', async () => {
  const app = await launchSettings();
  await selectOption('Dark');
  app.services.setSystemAppearance.mockClear();

  await restartApp(app);
  await screen.findByText('Carbs today');

  expect(app.services.setSystemAppearance).toHaveBeenCalledWith('dark');
});

it('plays no haptics once they are turned off', async () => {
  const { services } = await launchSettings();

  await fireEvent.press(screen.getByRole('switch', { name: 'Haptics' }));
  await advanceTime(0);
  await selectOption('mmol/L');

  expect(services.playHaptic).not.toHaveBeenCalled();
});

it.each([
  ['Disclaimer', 'Farro never suggests an insulin dose.'],
  ['Estimates and privacy', /Open Database License/],
])('opens the page "%s"', async (name, text) => {
  await launchSettings();

  await pressButton(name);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  it.each([
    ['', true],
    ['DELET', true],
    ['delete ', false],
  ])('with the confirmation "%s" has disabled: %s', async (text, disabled) => {
    await launchSettings();
    await pressButton('Delete all data');

    await fillField('Type DELETE to confirm', text);

    expect(screen.getByRole('button', { name: 'Delete all data', disabled })).toBeOnTheScreen();
  });

  it('empties Today', async () => {
    await launchSettings({ meals: [buildTestMeal()] });

    await confirmDeletion('Delete all data');
    await pressButton('Done');

    expect(await screen.findByText('No meals yet today')).toBeOnTheScreen();
  });

  it('says when the photos could not be deleted', async () => {
    const { services } = await launchSettings();
    jest
      .spyOn(services.persistentFiles, 'deleteDirectory')
      .mockRejectedValue(new Error('I/O error'));

    await confirmDeletion('Delete all data');

    expect(await screen.findByText(/Not everything could be deleted/)).toBeOnTheScreen();
  });
});
