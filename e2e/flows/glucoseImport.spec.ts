import { expect, test } from '@playwright/test';

import { pressButton, pressDialogButton } from '../support/actions';
import { chooseFile, openImport } from '../support/glucoseImport';

const FILE_NAME = 'dexcom_clarity_mmol_l.csv';

test('an export is imported once, kept after a restart and undone', async ({ page }) => {
  await openImport(page);

  await chooseFile(page, FILE_NAME);
  await pressButton(page, 'Import');
  await expect(page.getByText('13 imported, 10 skipped')).toBeVisible();

  await page.reload();
  await chooseFile(page, FILE_NAME);
  await expect(page.getByText('Nothing new')).toBeVisible();

  await page.reload();
  await pressButton(page, /^Undo import of Dexcom Clarity export/);
  await pressDialogButton(page, 'Undo import');
  await chooseFile(page, FILE_NAME);
  await expect(page.getByText('13 readings', { exact: true })).toBeVisible();
});
