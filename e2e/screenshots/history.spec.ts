import { fillField, openSampleDiary, pressButton, selectOption, signUp } from '../support/actions';
import { captureScreen, test } from '../support/screenshots';

test('empty history', async ({ page }) => {
  await signUp(page);
  await pressButton(page, 'History');
  await captureScreen(page, 'history-empty');
});

test('filled history', async ({ page }) => {
  await openSampleDiary(page);
  await pressButton(page, 'History');
  await captureScreen(page, 'history');
  await selectOption(page, '14 days');
  await captureScreen(page, 'history-14-days');
  await selectOption(page, '30 days');
  await page.getByRole('img', { name: /^Daily carbs chart\. 30 bars/ }).click();
  await captureScreen(page, 'history-30-days-touched');
  await selectOption(page, '90 days');
  await captureScreen(page, 'history-90-days');
  await selectOption(page, 'Custom');
  await fillField(page, 'First day', '2026-10-01');
  await captureScreen(page, 'history-custom');
  await fillField(page, 'Search by food', 'pasta');
  await captureScreen(page, 'history-search');
  await fillField(
    page,
    'Search by food',
    'Slow-roasted butternut squash and sage risotto with toasted hazelnuts',
  );
  await captureScreen(page, 'history-search-no-match');
});
