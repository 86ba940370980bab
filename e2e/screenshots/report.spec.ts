import {
  fillField,
  openSampleDiary,
  pressButton,
  pressDialogButton,
  selectOption,
  selectScenario,
  signUp,
} from '../support/actions';
import { pauseDatabase, resumeDatabase } from '../support/databaseWorker';
import { captureScreen, test } from '../support/screenshots';

test('empty report', async ({ page }) => {
  await signUp(page);
  await pauseDatabase(page);
  await pressButton(page, 'Share report');
  await page.getByLabel('Loading the preview').waitFor();
  await captureScreen(page, 'report-loading');
  await resumeDatabase(page);
  await page.getByText('Nothing to report').waitFor();
  await captureScreen(page, 'report-empty');
  await selectOption(page, 'Custom');
  await fillField(page, 'First day', '2025-06-01');
  await captureScreen(page, 'report-too-long');
});

test('filled report', async ({ page }) => {
  await openSampleDiary(page);
  await pressButton(page, 'Share report');
  await page.getByText('Carbs a day').waitFor();
  await captureScreen(page, 'report');
  await selectScenario(page, 'mail', 'no account');
  await pressButton(page, 'Email report');
  await captureScreen(page, 'report-no-mail');
  await pressDialogButton(page, 'Save files');
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByText(/^Attaches a PDF/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-save-files');
  await page.getByRole('checkbox', { name: /^Glucose/ }).click();
  await captureScreen(page, 'report-meals-only');

  // The preview's stand-in for printing creates an object URL.
  await page.evaluate(() => Object.assign(URL, { createObjectURL: undefined }));
  await pressButton(page, 'PDF');
  await captureScreen(page, 'report-failed');
});
