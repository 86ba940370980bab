import { expect, test } from '@playwright/test';

import { fillField, PASSWORD, pressButton, pressDialogButton, signUp } from '../support/actions';
import { confirmDeletion, submitPasswordChange } from '../support/settingsActions';

const NEW_PASSWORD = 'another-long-password';

let email;

test.beforeEach(async ({ page }) => {
  email = await signUp(page);
  await pressButton(page, 'Settings');
});

async function signOut(page) {
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
}

async function expectOriginalPasswordRejected(page) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
}

test('a changed password replaces the old one', async ({ page }) => {
  await pressButton(page, 'Change password');
  await submitPasswordChange(page, 'incorrect', NEW_PASSWORD);
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await submitPasswordChange(page, PASSWORD, NEW_PASSWORD);
  await pressButton(page, 'Done');
  await signOut(page);

  await expectOriginalPasswordRejected(page);
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Retry');
  await expect(page.getByText('No meals yet today')).toBeVisible();
});

test('a password reset is refused without the emailed code', async ({ page }) => {
  await signOut(page);
  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');

  await fillField(page, '6-digit code', '000000');
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Set new password');

  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ page }) => {
  await pressButton(page, 'Delete account');
  await confirmDeletion(page, 'Delete account');

  await expect(
    page.getByText('Your account and its diary on this phone have been deleted.'),
  ).toBeVisible();
  await pressDialogButton(page, 'OK');
  await expectOriginalPasswordRejected(page);
});

test('an account deletion whose reply was lost finishes at the next launch', async ({ page }) => {
  await page.route('**/auth/account', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Delete account');
  await confirmDeletion(page, 'Delete account');
  await expect(page.getByText('No answer from the server')).toBeVisible();

  await page.goto('/');

  await expectOriginalPasswordRejected(page);
});
