import { fillField, pressButton } from './actions';

/** Adds a reading from the Glucose screen, at the local `time` or now. */
export async function addReading(page, valueText, time = undefined) {
  await pressButton(page, 'Add reading');
  await fillField(page, 'Glucose value', valueText);
  if (time) await fillField(page, 'Reading time', time);
  await pressButton(page, 'Save');
}

export function getGlucoseChart(page) {
  return page.getByRole('img', { name: /^Glucose chart/ });
}
