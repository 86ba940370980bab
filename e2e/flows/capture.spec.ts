import { expect, test } from '@playwright/test';

import { fillField, pressButton, selectScenario, signUp } from '../support/actions';
import {
  captureDeviceOptions,
  holdRecordButton,
  setCameraPicture,
  takePhoto,
} from '../support/captureDevices';

test.use(captureDeviceOptions);

test('a spoken meal is transcribed, analyzed and saved', async ({ page }) => {
  await signUp(page);

  await pressButton(page, 'Voice');
  await holdRecordButton(page, /^0:(0[5-9]|1\d) of/);
  await page.mouse.up();
  await expect(page.getByLabel('What Farro heard')).toHaveValue(/toast.*orange juice/);
  await pressButton(page, 'Send');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /toast.* g carbs/i }).first()).toContainText(
    /orange juice/i,
  );
});

test('a photo sent to a server without a vision model is saved from its note', async ({ page }) => {
  await setCameraPicture(page, 'meal');
  await signUp(page);

  await pressButton(page, 'Photo');
  await takePhoto(page);
  await fillField(page, 'Note (optional)', '200 g of pasta');
  await pressButton(page, 'Send');
  await pressButton(page, 'Describe the meal');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: /pasta.* g carbs/i }).getByTestId('meal-photo'),
  ).toBeVisible();
});

test('a scanned product is fetched once, then read from the cache', async ({ page }) => {
  const product = {
    product_name: 'Hazelnut spread',
    nutriments: { carbohydrates_100g: 57.5 },
    serving_quantity: '15',
  };
  let requestCount = 0;
  await page.route('**/api/v2/product/**', (route) => {
    requestCount += 1;
    return route.fulfill({ json: { status: 1, product } });
  });
  await signUp(page);
  await selectScenario(page, 'barcode', 'in view');

  await pressButton(page, 'Scan');
  await pressButton(page, 'Review');
  await pressButton(page, 'Scan a product to add');
  await pressButton(page, 'Add');
  await pressButton(page, 'Save');

  await expect(page.getByLabel('Carbs today: 17.2 g')).toBeVisible();
  expect(requestCount).toBe(1);
});
