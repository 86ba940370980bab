import { fillField, pressButton } from './actions';

/** Starts an export from its screen, and returns the path of the downloaded file. */
export async function downloadExport(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export');
  return (await download).path();
}

/** Confirms the open deletion screen, whose button is named `title`. */
export async function confirmDeletion(page, title) {
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, title);
}

export async function submitPasswordChange(page, currentPassword, newPassword) {
  await fillField(page, 'Current password', currentPassword);
  await fillField(page, 'New password', newPassword);
  await pressButton(page, /^(Change password|Retry)$/);
}
