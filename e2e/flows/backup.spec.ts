import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { openSampleDiary, pickFile, pressButton } from '../support/actions';
import { confirmDeletion, downloadExport } from '../support/settingsActions';

async function exportFromToday(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Export all data/);
  const path = await downloadExport(page);
  await pressButton(page, 'I have saved it');
  return path;
}

function readEntries(path) {
  return Object.entries(unzipSync(readFileSync(path))).map(([name, content]) => ({
    name,
    text: strFromU8(content).replace(/"exportedAt":"[^"]+"/, ''),
  }));
}

test('export, delete and restore gives an identical diary', async ({ page }) => {
  // In the evening, the sample diary has meals on Today.
  await page.clock.setSystemTime(new Date('2027-01-08T20:00:00Z'));
  await openSampleDiary(page);
  const totalLabel = await page.getByLabel(/^Carbs today: [1-9]/).getAttribute('aria-label');
  const archivePath = await exportFromToday(page);

  await pressButton(page, 'Delete all data');
  await confirmDeletion(page, 'Delete all data');
  await pressButton(page, 'Done');
  await expect(page.getByText('No meals yet today')).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, 'Restore from an export');
  await pickFile(page, archivePath);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');
  await expect(page.getByLabel(totalLabel)).toBeVisible();

  await page.reload();
  expect(readEntries(await exportFromToday(page))).toEqual(readEntries(archivePath));
});
