import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

import { expect, test } from '@playwright/test';

import { fillField, pressButton, signUp } from '../support/actions';

test('a food named like a formula is text in every emailed file', async ({ page }) => {
  await signUp(page);
  await pressButton(page, 'Manual');
  await fillField(page, 'Food name', '=1+1 <b>');
  await fillField(page, 'Portion weight', '150');
  await fillField(page, 'Carbs per 100 g', '28');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save');
  const textsByExtension = new Map();
  page.on('download', async (download) => {
    const text = await readFile(await download.path(), 'utf8');
    textsByExtension.set(extname(download.suggestedFilename()), text);
  });

  await pressButton(page, 'Share report');
  await pressButton(page, 'Email report');

  await expect.poll(() => textsByExtension.size).toBe(3);
  expect(textsByExtension.get('.csv')).toContain(`"'=1+1 <b>",42,42`);
  expect(textsByExtension.get('.txt')).toContain('42 g in 1 meal');
  await page.setContent(textsByExtension.get('.html'));
  await expect(page.getByText('=1+1 <b>', { exact: true })).toBeVisible();
});
