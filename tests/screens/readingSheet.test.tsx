import { screen } from '@testing-library/react-native';

import { getProfile } from '@/db/profileRepository';
import { listReadings } from '@/db/readingRepository';

import { fillField, pressButton, pressDialogButton, selectOption } from '../support/actions';
import { createTestServices } from '../support/createTestServices';
import { buildReadingAt } from '../support/glucose';
import { launchSignedIn } from '../support/renderApp';

const ALL_TIME = { start: new Date('2000'), end: new Date('2100') };

async function openSheet(buttonName, options) {
  const app = await launchSignedIn(options);
  await pressButton(/^Glucose/);
  await pressButton(buttonName);
  return app.database;
}

async function saveReading(valueText, time) {
  if (valueText !== null) await fillField('Glucose value', valueText);
  if (time) await fillField('Reading time', time);
  await pressButton('Save');
}

describe('Add reading', () => {
  it.each([
    ['5.5', '2027-01-08T09:00', /^5.5 looks like mmol\/L/],
    ['601', '2027-01-08T09:00', 'Enter 20 to 600 mg/dL'],
    ['120', '2027-01-08T17:30', 'Choose a time that is not in the future'],
    ['100', '2027-01-08T12:00', 'You already have this reading at this time'],
  ])('rejects %s mg/dL at %s', async (valueText, time, expectedMessage) => {
    const readings = [buildReadingAt('12:00', 100)];
    const database = await openSheet('Add reading', { readings });

    await saveReading(valueText, time);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await listReadings(database, ALL_TIME)).toEqual(readings);
  });

  it.each([
    ['Save 25 mg/dL', 25],
    ['Save 25 mmol/L', 450.4],
  ])('asks about the unit of 25 mg/dL, and on "%s" stores %d', async (answer, expected) => {
    const database = await openSheet('Add reading');

    await saveReading('25');
    await pressDialogButton(answer);

    expect(await listReadings(database, ALL_TIME)).toMatchObject([
      { valueMgDl: expect.closeTo(expected) },
    ]);
  });

  it.each([
    [false, 'mmol/L'],
    [true, 'mg/dL'],
  ])(
    'with isGlucoseUnitConfirmed %s, a mmol/L entry leaves the unit at %s',
    async (isGlucoseUnitConfirmed, expected) => {
      const database = await openSheet('Add reading', { profile: { isGlucoseUnitConfirmed } });

      await selectOption('mmol/L');
      await saveReading('6,1');

      expect(await getProfile(database)).toMatchObject({
        glucoseUnit: expected,
        isGlucoseUnitConfirmed: true,
      });
    },
  );

  it('shows the day of the saved reading', async () => {
    await openSheet('Add reading');

    await saveReading('120', '2027-01-05T08:00');

    expect(await screen.findByText('Tuesday 5 January')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^120 mg\/dL at 08:00/ })).toBeOnTheScreen();
  });

  it('reports a failed save, stores nothing and keeps the typed value', async () => {
    const services = createTestServices();
    const database = await openSheet('Add reading', { services });
    services.databaseFiles.failStatements(/^COMMIT/);

    await saveReading('120');

    expect(await screen.findByText('Could not save this reading')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('120', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(await listReadings(database, ALL_TIME)).toEqual([]);
  });

  it('asks before discarding a typed value', async () => {
    await openSheet('Add reading');

    await fillField('Glucose value', '120');
    await pressButton('Close');

    expect(await screen.findByText('Discard this reading?')).toBeOnTheScreen();
  });
});

describe('Edit reading', () => {
  it('replaces the value', async () => {
    await openSheet(/at 12:00/, { readings: [buildReadingAt('12:00', 100)] });

    await saveReading('110');

    expect(await screen.findByRole('button', { name: /at 12:00/ })).toHaveAccessibleName(/^110 mg/);
  });

  it.each([
    { valueMgDl: 100, sensorLimitFlag: null },
    { valueMgDl: 40, sensorLimitFlag: 'low' },
  ])('keeps %j exactly when only the unit and time change', async (measurement) => {
    const database = await openSheet(/at 12:00/, {
      readings: [buildReadingAt('12:00', measurement.valueMgDl, measurement)],
    });

    await selectOption('mmol/L');
    await saveReading(null, '2027-01-08T11:00');

    expect(await listReadings(database, ALL_TIME)).toMatchObject([
      { ...measurement, takenAt: '2027-01-08T10:00:00.000Z' },
    ]);
  });

  it('deletes the reading after confirmation', async () => {
    await openSheet(/at 12:00/, { readings: [buildReadingAt('12:00', 100)] });

    await pressButton('Delete this reading');
    await pressDialogButton('Delete');

    expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
    expect(screen.queryByText('Edit reading')).toBeNull();
  });
});
