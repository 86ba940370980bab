import { expect, test } from '@playwright/test';

import { fillField, pressButton, pressDialogButton, signUp } from '../support/actions';
import { addReading, getGlucoseChart } from '../support/glucose';

test('a reading is added, read from the chart, corrected and deleted', async ({ page }) => {
  await signUp(page);
  await pressButton(page, /^Glucose/);

  await addReading(page, '5,5', '2025-06-01T12:00');
  const chart = getGlucoseChart(page);
  await chart.dragTo(chart, { sourcePosition: { x: 20, y: 100 }, steps: 10 });
  await expect(page.getByText('5.5 mmol/L at 12:00')).toBeVisible();

  await pressButton(page, '5.5 mmol/L at 12:00, Manual');
  await fillField(page, 'Glucose value', '6.5');
  await pressButton(page, 'Save');

  await pressButton(page, '6.5 mmol/L at 12:00, Manual');
  await pressButton(page, 'Delete this reading');
  await pressDialogButton(page, 'Delete');
  await expect(page.getByText('No readings yet')).toBeVisible();
});
