import { readFileSync } from 'node:fs';

import {
  acceptDisclaimer,
  fillField,
  openSampleDiary,
  PASSWORD,
  pickFile,
  pressButton,
  pressDialogButton,
  signUp,
} from '../support/actions';
import { failNextDatabaseCall, pauseDatabase } from '../support/databaseWorker';
import { captureScreen, test } from '../support/screenshots';
import { confirmDeletion, downloadExport, submitPasswordChange } from '../support/settingsActions';

async function scrollToHeading(page, name) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

/** Lets `readCount` reads of a chosen file through, and holds later ones until `resumeFileReads`. */
function pauseFileReads(page, readCount) {
  return page.evaluate((remainingCount) => {
    const { arrayBuffer } = Blob.prototype;
    const resumption = new Promise((resolve) => (window.resumeFileReads = resolve));
    Blob.prototype.arrayBuffer = async function () {
      remainingCount -= 1;
      if (remainingCount < 0) await resumption;
      return arrayBuffer.call(this);
    };
  }, readCount);
}

test('settings', async ({ page }) => {
  await signUp(page);
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await scrollToHeading(page, 'Your data');
  await captureScreen(page, 'settings-end');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressDialogButton(page, 'Cancel');
  await pressButton(page, 'Disclaimer');
  await captureScreen(page, 'settings-disclaimer');
  await page.goBack();
  await pressButton(page, 'Estimates and privacy');
  await captureScreen(page, 'estimates');
  await scrollToHeading(page, 'How accurate they are');
  await captureScreen(page, 'estimates-accuracy');
  await scrollToHeading(page, 'What leaves your phone');
  await captureScreen(page, 'estimates-privacy');
});

test('export, deletion and restore', async ({ page }) => {
  await openSampleDiary(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Export all data/);
  await captureScreen(page, 'export');
  const archivePath = await downloadExport(page);
  await captureScreen(page, 'export-ready');
  await pressButton(page, 'I have saved it');

  await pressButton(page, 'Delete all data');
  await captureScreen(page, 'delete-data');
  await confirmDeletion(page, 'Delete all data');
  await page.getByText('All data deleted').waitFor();
  await captureScreen(page, 'delete-data-done');
  await page.goBack();

  await pressButton(page, 'Restore from an export');
  await captureScreen(page, 'restore');
  const buffer = readFileSync(archivePath).subarray(0, 1000);
  await pickFile(page, { name: 'truncated.zip', mimeType: 'application/zip', buffer });
  await captureScreen(page, 'restore-damaged');
  await pickFile(page, archivePath);
  await captureScreen(page, 'restore-preview');
  await pauseFileReads(page, 7);
  await pressButton(page, 'Restore');
  await page.getByText(/^\d\d %$/).waitFor();
  await captureScreen(page, 'restore-progress');
  await page.evaluate(() => window.resumeFileReads());
  await page.getByText('Diary restored').waitFor();
  await captureScreen(page, 'restore-done');
});

test('failed export and its retry', async ({ page }) => {
  await openSampleDiary(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Export all data/);
  await page.getByText(/^\d,\d{3}$/).waitFor();
  await failNextDatabaseCall(page);
  await pressButton(page, 'Export');
  await page.getByText('Could not export your diary').waitFor();
  await captureScreen(page, 'export-failed');
  await pauseDatabase(page, 40);
  await pressButton(page, 'Retry');
  await page.getByText(/^\d\d %$/).waitFor();
  await captureScreen(page, 'export-progress');
});

test('interrupted restore', async ({ page }) => {
  await openSampleDiary(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Export all data/);
  const archivePath = await downloadExport(page);
  await page.goBack();
  await pressButton(page, 'Restore from an export');
  await pickFile(page, archivePath);
  await page.getByText('In this export').waitFor();
  await pauseFileReads(page, 0);
  await pressButton(page, 'Restore');
  await page.getByText('Restoring your diary').waitFor();
  await page.goto('/');
  await page.getByText('Your last restore was interrupted').waitFor();
  await captureScreen(page, 'restore-interrupted');
});

test('account', async ({ page }) => {
  await signUp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Change password');
  await submitPasswordChange(page, 'incorrect', PASSWORD);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'change-password-error');
  await submitPasswordChange(page, PASSWORD, PASSWORD);
  await page.getByText('Password changed').waitFor();
  await captureScreen(page, 'change-password-done');
  await pressButton(page, 'Done');

  await page.route('**/auth/account', (route) => route.abort());
  await pressButton(page, 'Delete account');
  await confirmDeletion(page, 'Delete account');
  await captureScreen(page, 'delete-account-offline');
  await page.goto('/reauthenticate');
  await page.getByText('Your session has ended').waitFor();
  await captureScreen(page, 'reauthenticate');
});

test('password reset', async ({ page }) => {
  await page.goto('/');
  await acceptDisclaimer(page);
  await captureScreen(page, 'sign-in');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'reset-password');
  await fillField(page, 'Email', `a.very.long.address.${Date.now()}@mail.department.example.com`);
  await pressButton(page, 'Send code');
  await pressButton(page, 'Set new password');
  await captureScreen(page, 'reset-password-code');
});
