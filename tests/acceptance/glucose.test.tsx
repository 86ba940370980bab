import { screen } from '@testing-library/react-native';

import { listReadings } from '@/db/readingRepository';
import { getDayRange } from '@/domain/dates';

import { fillField, pressButton } from '../support/actions';
import { buildTestMeal, NOW } from '../support/builders';
import { buildReadingAt } from '../support/glucose';
import { launchSignedIn } from '../support/renderApp';

describe('acceptance check 9: unit conversion', () => {
  it('stores 5.5 mmol/L as about 99 mg/dL and displays it as 5.5', async () => {
    const { database } = await launchSignedIn({ profile: { glucoseUnit: 'mmol/L' } });

    await pressButton(/^Glucose/);
    await pressButton('Add reading');
    await fillField('Glucose value', '5.5');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: '5.5 mmol/L at 17:25, Manual' }),
    ).toHaveTextContent(/5\.5/);
    expect(await listReadings(database, getDayRange(new Date(NOW)))).toMatchObject([
      { valueMgDl: expect.closeTo(99, 0) },
    ]);
  });
});

describe('acceptance check 11: meal glucose window', () => {
  it('shows the 11:30 and 13:30 readings of a 12:00 meal, and not the 16:00 one', async () => {
    await launchSignedIn({
      meals: [buildTestMeal({ eatenAt: '2027-01-08T12:00' })],
      readings: [
        buildReadingAt('11:30', 100),
        buildReadingAt('13:30', 160),
        buildReadingAt('16:00', 120),
      ],
    });

    await pressButton(/^Rice, 42 g carbs/);

    const rows = await screen.findAllByLabelText(/^\d+ mg\/dL at/);
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveAccessibleName('100 mg/dL at 11:30, before');
    expect(rows[1]).toHaveAccessibleName('160 mg/dL at 13:30, +60');
  });
});
