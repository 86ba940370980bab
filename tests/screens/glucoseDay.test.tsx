import { screen } from '@testing-library/react-native';

import { lightColors } from '@/design-system';

import { advanceTime, fillField, pressButton } from '../support/actions';
import { buildTestMeal, buildTestReading } from '../support/builders';
import { buildReadingAt, buildSensorReadings } from '../support/glucose';
import { launchSignedIn } from '../support/renderApp';
import { tapChart } from '../support/tapChart';

const NOON_X = 124;

async function openGlucose(options) {
  await launchSignedIn(options);
  await pressButton(/^Glucose/);
}

describe('latest glucose on Today', () => {
  it('shows the latest reading with its time and age', async () => {
    await launchSignedIn({ readings: [buildReadingAt('17:20', 121), buildReadingAt('09:00', 90)] });

    expect(
      await screen.findByRole('button', { name: 'Glucose, 121 mg/dL, 17:20, 5 min ago' }),
    ).toBeOnTheScreen();
  });

  it('mutes the value after 30 minutes', async () => {
    await launchSignedIn({ readings: [buildReadingAt('16:55', 121)] });
    expect(await screen.findByText('121 mg/dL')).toHaveStyle({ color: lightColors.glucose });

    await advanceTime(61_000);

    expect(screen.getByText('121 mg/dL')).toHaveStyle({ color: lightColors.textSecondary });
  });
});

describe('Glucose', () => {
  it('explains both ways to add readings when there are none', async () => {
    await openGlucose();

    expect(await screen.findByText(/^Type in a reading, or import the CSV file/)).toBeOnTheScreen();
  });

  it('describes the chart to screen readers', async () => {
    await openGlucose({
      meals: [buildTestMeal()],
      readings: [
        ...buildSensorReadings('2027-01-08T08:00', [90, 80]),
        ...buildSensorReadings('2027-01-08T13:00', [200, 190]),
      ],
    });

    expect(await screen.findByRole('img', { name: /chart/ })).toHaveAccessibleName(
      'Glucose chart. 4 readings with 1 gap. Lowest 80 mg/dL at 08:05. ' +
        'Highest 200 mg/dL at 13:00. 42 g carbs at 12:00.',
    );
  });

  it.each([
    [NOON_X + 10, '140 mg/dL at 12:00'],
    [NOON_X + 60, 'No reading'],
  ])('answers a tap on the chart at x = %d with "%s"', async (x, expected) => {
    await openGlucose({ readings: [buildReadingAt('06:00', 90), buildReadingAt('12:00', 140)] });

    await tapChart(x);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('gives the count behind the share of sparse readings in range', async () => {
    await openGlucose({ readings: [buildReadingAt('06:00', 90), buildReadingAt('12:00', 240)] });

    expect((await screen.findByText('In range')).parent).toHaveTextContent(
      'In range50%of 2 readings',
    );
  });

  it('says when the sensor covers only a part of the day', async () => {
    await openGlucose({
      now: '2027-01-08T10:00',
      readings: buildSensorReadings('2027-01-08T08:00', Array(12).fill(100)),
    });

    expect(await screen.findByText('The sensor covers 10% of today so far.')).toBeOnTheScreen();
  });

  it('shows a flagged reading as LOW and never as a number', async () => {
    await openGlucose({ readings: [buildReadingAt('12:00', 40, { sensorLimitFlag: 'low' })] });

    expect(await screen.findByRole('button', { name: /^LOW at 12:00/ })).toBeOnTheScreen();
    expect(screen.queryByText(/40/, { includeHiddenElements: true })).toBeNull();
  });

  it('does not move past today', async () => {
    await openGlucose({ readings: [buildTestReading()] });

    expect(await screen.findByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  it('steps to the previous day', async () => {
    await openGlucose({ readings: [buildTestReading({ takenAt: '2027-01-07T23:59' })] });

    await pressButton('Previous day');

    expect(await screen.findByRole('button', { name: /^100 mg\/dL at 23:59/ })).toBeOnTheScreen();
  });

  it('jumps from an empty day to the closest readings', async () => {
    await openGlucose({ readings: [buildTestReading({ takenAt: '2026-11-02T08:00' })] });

    await pressButton('Earlier readings, 2 Nov 2026');

    expect(await screen.findByRole('button', { name: /^100 mg\/dL at 08:00/ })).toBeOnTheScreen();
  });

  it('jumps to a chosen date', async () => {
    await openGlucose({ readings: [buildTestReading({ takenAt: '2026-07-01T00:10' })] });

    await pressButton(/choose a day$/);
    await fillField('Day to show', '2026-07-01T00:00');

    expect(await screen.findByRole('button', { name: /^100 mg\/dL at 00:10/ })).toBeOnTheScreen();
  });
});
