import { expect } from '@playwright/test';

import { describeMeal, fillField, pressButton, selectScenario, signUp } from '../support/actions';
import {
  captureDeviceOptions,
  holdRecordButton,
  setCameraPicture,
  takePhoto,
} from '../support/captureDevices';
import { captureScreen, test } from '../support/screenshots';

const LONG_TEXT =
  'Wholegrain spelt and toasted hazelnut granola with dark chocolate, sour cherries and pumpkin seeds';

test.use(captureDeviceOptions);

async function captureState(page, heading, name) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureScreen(page, name);
}

test('photo', async ({ page }) => {
  await setCameraPicture(page, 'meal');
  await signUp(page);
  await selectScenario(page, 'analysis', 'timeout');
  await pressButton(page, 'Photo');
  await captureScreen(page, 'photo-camera');

  await takePhoto(page);
  await captureScreen(page, 'photo-preview');

  await fillField(page, 'Note (optional)', LONG_TEXT);
  await pressButton(page, 'Send');
  await captureState(page, 'Finding the foods', 'photo-analysing');

  await pressButton(page, 'Cancel');
  await captureState(page, 'Cancelled', 'photo-cancelled');

  await selectScenario(page, 'analysis', 'no vision model');
  await pressButton(page, 'Retry');
  await captureState(page, 'Photo analysis is not available', 'photo-unavailable');

  await selectScenario(page, 'network', 'offline');
  await pressButton(page, 'Retry');
  await captureState(page, 'Analyse when back online', 'photo-offline');

  await pressButton(page, 'Back to Today');
  await captureState(page, 'Drafts', 'drafts-offline');

  await selectScenario(page, 'network', 'real');
  await selectScenario(page, 'analysis', 'fixed reply');
  await pressButton(page, 'Analyse');
  await captureState(page, 'Foods', 'review-photo');
  await pressButton(page, 'Save');
  await pressButton(page, /68 g carbs, 17:/);
  await captureState(page, 'Glucose around this meal', 'meal-photo');
});

test('failed analysis', async ({ page }) => {
  await signUp(page);
  await selectScenario(page, 'analysis', 'timeout');
  await describeMeal(page, 'a bowl of porridge');
  await captureState(page, 'Finding the foods', 'analysis-loading');
  await pressButton(page, 'Cancel');
  for (const [scenario, heading, name] of [
    ['server error', 'The server could not analyse this', 'analysis-failed'],
    ['no food', 'Could not analyse', 'analysis-no-food'],
    ['expired token', 'Sign in again', 'analysis-expired-token'],
  ]) {
    await selectScenario(page, 'analysis', scenario);
    await pressButton(page, 'Retry');
    await captureState(page, heading, name);
  }
});

test('scan', async ({ page }) => {
  await setCameraPicture(page, 'pack');
  await signUp(page);
  await pressButton(page, 'Scan');
  await captureScreen(page, 'scan-camera');
  await captureState(page, 'No barcode found', 'scan-no-barcode');

  await pressButton(page, 'Type the digits');
  await fillField(page, 'Barcode digits', '30176');
  await pressButton(page, 'Look up');
  await captureScreen(page, 'scan-digits');

  await selectScenario(page, 'barcode', 'in view');
  for (const [scenario, heading, name] of [
    ['fixed reply', 'Oat granola', 'scan-product'],
    ['drink', 'Orange juice', 'scan-drink'],
    ['prepared', 'Tomato soup powder', 'scan-prepared'],
    ['missing carbs', 'Rye crackers', 'scan-missing-carbs'],
    ['not found', 'Product not found', 'scan-not-found'],
    ['timeout', 'Looking up the product', 'scan-loading'],
  ]) {
    await selectScenario(page, 'products', scenario);
    await pressButton(page, 'Scan again');
    await captureState(page, heading, name);
  }
  await captureState(page, 'Could not look it up', 'scan-failed');

  const product = { product_name: LONG_TEXT, nutriments: { carbohydrates_100g: 57.5 } };
  await page.route('**/api/v2/product/**', (route) =>
    route.fulfill({ json: { status: 1, product } }),
  );
  await selectScenario(page, 'products', 'real');
  await pressButton(page, 'Retry');
  await captureState(page, LONG_TEXT, 'scan-long-name');

  await selectScenario(page, 'products', 'missing carbs');
  await pressButton(page, 'Scan again');
  await page.getByRole('radio', { name: 'Per serving' }).click();
  await fillField(page, 'Carbs per serving', '17');
  await captureScreen(page, 'scan-per-serving');
});

test('voice', async ({ page }) => {
  await signUp(page);
  await selectScenario(page, 'transcription', 'timeout');
  await pressButton(page, 'Voice');
  await captureState(page, 'What are you eating?', 'voice-idle');

  await holdRecordButton(page, '0:01 of 1:00');
  await captureScreen(page, 'voice-recording');
  await page.mouse.up();
  await captureState(page, 'Writing it down', 'voice-transcribing');

  await pressButton(page, 'Close');
  await captureState(page, 'Drafts', 'drafts-online');

  await selectScenario(page, 'transcription', 'no speech');
  await pressButton(page, 'Analyse');
  await captureState(page, 'No speech was heard', 'voice-no-speech');

  await pressButton(page, 'Close');
  await selectScenario(page, 'transcription', 'fixed reply');
  await pressButton(page, 'Analyse');
  await expect(page.getByLabel('What Farro heard')).toBeVisible();
  await captureScreen(page, 'voice-transcript');

  await pressButton(page, 'Record again');
  await page.getByRole('button', { name: 'Record', exact: true }).dblclick({ delay: 100 });
  await expect(page.getByText(/too short/)).toBeVisible();
  await captureScreen(page, 'voice-too-short');
});

test('refused permissions', async ({ page }) => {
  await signUp(page);
  await selectScenario(page, 'permissions', 'refused');
  for (const method of ['Photo', 'Scan', 'Voice']) {
    await pressButton(page, method);
    await captureState(page, /access is off/, `${method.toLowerCase()}-refused`);
    await page.goBack();
  }
});
