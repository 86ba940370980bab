import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

export const PASSWORD = 'a-long-password';

export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectOption(page, name) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function pressDialogButton(page, name) {
  await pressButton(page.getByRole('alertdialog'), name);
}

/** Replaces the text of the field. Of several fields with the same label, it takes the last. */
export async function fillField(page, label, text) {
  await page.getByLabel(label, { exact: true }).last().fill(text);
}

export async function pickFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (another )?file$/);
  await (await fileChooser).setFiles(file);
}

export async function acceptDisclaimer(page) {
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Continue');
}

/** Creates an account on the real server, arrives on Today, and returns the account's email. */
export async function signUp(page) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await page.goto('/');
  await acceptDisclaimer(page);
  await selectOption(page, 'Create account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  await expect(page.getByText('No meals yet today')).toBeVisible();
  return email;
}

export async function openSampleDiary(page) {
  await page.goto('/');
  await pressButton(page, 'Open dev panel');
  await pressButton(page, 'Reset it to the sample diary');
  await expect(page.getByText('Carbs today')).toBeVisible({ timeout: 90_000 });
}

export async function selectScenario(page, name, option) {
  await pressButton(page, 'Open dev panel');
  await selectOption(page, `${name}: ${option}`);
  await pressButton(page, 'Close dev panel');
}

export async function describeMeal(page, description) {
  await pressButton(page, 'Manual');
  await fillField(page, 'Describe your meal', description);
  await pressButton(page, 'Continue');
}
