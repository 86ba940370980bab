import { expect, test } from '@playwright/test';

import { describeMeal, fillField, pressButton, signUp } from '../support/actions';

test('a described meal is analyzed, corrected, saved and kept after a restart', async ({
  page,
}) => {
  await signUp(page);

  await describeMeal(page, '2 slices of toast with jam and a glass of orange juice');
  const items = page.getByRole('button', { name: /source: AI$/ });
  await expect(items).toHaveText([/toast/i, /jam/i, /orange juice/i]);

  await items.last().click();
  await fillField(page, 'Portion weight', '100');
  await pressButton(page, 'Done');
  const totalG = parseFloat(await page.getByLabel(/^Meal total/).innerText());
  expect(totalG).toBeGreaterThan(35);
  expect(totalG).toBeLessThan(70);
  await pressButton(page, 'Save');
  await expect(page.getByLabel(`Carbs today: ${totalG} g`)).toBeVisible();

  await page.reload();
  await expect(page.getByLabel(`Carbs today: ${totalG} g`)).toBeVisible();
  await pressButton(page, /toast.* g carbs/i);
  await expect(page.getByLabel(/^Orange juice, .*, 100 g · .*source: You$/)).toBeVisible();
});
