import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { buildTestItem, buildTestMeal } from '../support/builders';
import { buildReadingAt, buildSensorReadings } from '../support/glucose';
import { launchSignedIn } from '../support/renderApp';

const ROW_LABEL = /^\d+ mg\/dL at/;

/** 100 mg/dL up to 12:00, rising to 175 at 13:15, and back to 100 at 14:30. */
const sensorReadings = buildSensorReadings(
  '2027-01-08T11:00',
  Array.from({ length: 49 }, (_value, index) => Math.max(100, 175 - 5 * Math.abs(index - 27))),
);

async function openNoonMeal(readings, otherMeals = []) {
  await launchSignedIn({ meals: [buildTestMeal(), ...otherMeals], readings });
  await pressButton(/^Rice, 42 g carbs/);
}

describe('glucose on Meal Detail', () => {
  it('shows the values before, at the peak and after 2 h', async () => {
    await openNoonMeal(sensorReadings);

    expect((await screen.findByText('Before')).parent).toHaveTextContent('Before10012:00');
    expect(screen.getByText('Peak').parent).toHaveTextContent('Peak175+75 at 13:15');
    expect(screen.getByText('After 2 h').parent).toHaveTextContent('After 2 h130+30');
  });

  it('expands a short list to all 49 sensor readings', async () => {
    await openNoonMeal(sensorReadings);
    expect(await screen.findAllByLabelText(ROW_LABEL)).toHaveLength(5);

    await pressButton('Show all 49 readings');

    expect(screen.getAllByLabelText(ROW_LABEL)).toHaveLength(49);
  });

  it('includes a reading below range in the short list', async () => {
    await openNoonMeal([...sensorReadings, buildReadingAt('14:42', 60)]);

    expect(await screen.findByLabelText('60 mg/dL at 14:42, −40')).toBeOnTheScreen();
  });

  it('does not call the highest of sparse readings a peak', async () => {
    await openNoonMeal([buildReadingAt('11:55', 100), buildReadingAt('14:00', 150)]);

    expect(await screen.findByText('Highest reading')).toBeOnTheScreen();
    expect(screen.queryByText('Peak')).toBeNull();
  });

  it('shows no change without a pre-meal reading', async () => {
    await openNoonMeal([buildReadingAt('12:30', 120), buildReadingAt('14:00', 150)]);

    expect(await screen.findByLabelText('150 mg/dL at 14:00')).toBeOnTheScreen();
  });

  it('names the other meals in the window', async () => {
    const apple = buildTestMeal({
      eatenAt: '2027-01-08T14:10',
      items: [buildTestItem({ name: 'Apple' })],
    });

    await openNoonMeal(sensorReadings, [apple]);

    expect(await screen.findByText('Also eaten: Apple at 14:10')).toBeOnTheScreen();
  });

  it('previews the response to an earlier occasion of the meal', async () => {
    await openNoonMeal(buildSensorReadings('2027-01-07T12:00', [95, 170, 150, 120, 100], 45), [
      buildTestMeal({ eatenAt: '2027-01-07T12:00' }),
    ]);

    expect(await screen.findByText('Before 95 mg/dL')).toBeOnTheScreen();
    expect(screen.getByText('Peak 170 mg/dL')).toBeOnTheScreen();
  });

  it('leads to Glucose when there are no readings', async () => {
    await openNoonMeal([]);

    await pressButton(/^No readings/);

    expect(await screen.findByRole('button', { name: 'Add reading' })).toBeOnTheScreen();
  });
});
