import { screen } from '@testing-library/react-native';

import { listPendingDeletions } from '@/features/account/pendingDeletions';
import { getOperationMarker } from '@/providers/operationMarkers';
import { ServiceError } from '@/services/ServiceError';

import { confirmDeletion, launchSettings, restartApp } from '../support/accountActions';
import { fillField, pressButton } from '../support/actions';
import { PHOTO_PATH } from '../support/backup';
import { buildTestMeal } from '../support/builders';

const EXPORT_PATH = 'accounts/user/exports/diary.zip';
const ALL_FILES = ['diary-user.db', PHOTO_PATH, EXPORT_PATH];

let app;
let services;

beforeEach(async () => {
  app = await launchSettings({ meals: [buildTestMeal({ photoUri: PHOTO_PATH })] });
  services = app.services;
  await services.persistentFiles.writeFile(PHOTO_PATH, 'photo');
  await services.cacheFiles.writeFile(EXPORT_PATH, 'export');
});

async function listLocalFiles() {
  return [
    ...services.databaseFiles.listFileNames(),
    ...(await services.persistentFiles.listFiles('accounts/user/media')),
    ...(await services.cacheFiles.listFiles('accounts/user/exports')),
  ];
}

async function failDeletion(code) {
  services.auth.deleteAccount.mockRejectedValueOnce(new ServiceError(code));
  await confirmDeletion('Delete account');
}

async function expectAccountDeleted() {
  expect(
    await screen.findByText('Welcome back', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(await listLocalFiles()).toEqual([]);
  expect(listPendingDeletions(services.secureStorage)).toEqual([]);
}

it('deletes the server record, the database and both directories', async () => {
  await confirmDeletion('Delete account');

  expect(services.auth.deleteAccount).toHaveBeenCalledWith('token-1');
  await expectAccountDeleted();
});

it('deletes the marker of an interrupted restore', async () => {
  const marker = getOperationMarker(services.preferenceStorage, 'user', 'restore');
  void marker.trackOperation(() => new Promise(() => undefined));

  await confirmDeletion('Delete account');

  await expectAccountDeleted();
  expect(marker.getValue()).toBeNull();
});

it.each([
  ['service_unavailable', /The server is not available/],
  ['unreachable', /No answer from the server/],
  ['token_expired', /Your session has ended/],
])('deletes nothing locally after the error %s', async (code, message) => {
  await failDeletion(code);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await listLocalFiles()).toEqual(ALL_FILES);
});

it('uses the new token after the user signs in again', async () => {
  await failDeletion('token_expired');

  await fillField('Password', 'a-long-password');
  await pressButton('Sign in');
  await pressButton('Delete account');

  expect(services.auth.deleteAccount).toHaveBeenLastCalledWith('token-2');
  await expectAccountDeleted();
});

it('sends no request when the pending deletion cannot be stored', async () => {
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('No space left'));

  await confirmDeletion('Delete account');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(services.auth.deleteAccount).not.toHaveBeenCalled();
});

it('finishes on a second attempt when the first reply was lost', async () => {
  await failDeletion('timeout');
  services.auth.deleteAccount.mockRejectedValue(new ServiceError('account_deleted'));

  await pressButton('Delete account');

  await expectAccountDeleted();
});

describe('at the next launch', () => {
  it('finishes when the app was killed before the reply arrived', async () => {
    services.auth.deleteAccount.mockReturnValue(new Promise(() => undefined));
    await confirmDeletion('Delete account');
    services.auth.verifySession.mockRejectedValue(new ServiceError('account_deleted'));

    await restartApp(app);

    await expectAccountDeleted();
  });

  it('finishes a failed local deletion without a connection', async () => {
    jest
      .spyOn(services.persistentFiles, 'deleteDirectory')
      .mockRejectedValueOnce(new Error('I/O error'));
    await confirmDeletion('Delete account');
    await screen.findByText(/Part of your diary is still on this phone/);
    services.auth.verifySession.mockRejectedValue(new ServiceError('unreachable'));

    await restartApp(app);

    await expectAccountDeleted();
  });

  it('does not repeat a request that never arrived', async () => {
    await failDeletion('unreachable');

    await restartApp(app);

    expect(await screen.findByLabelText('Carbs today: 42 g')).toBeOnTheScreen();
    expect(services.auth.deleteAccount).toHaveBeenCalledTimes(1);
    expect(listPendingDeletions(services.secureStorage)).toEqual([]);
  });

  it('keeps the diary usable and the deletion pending while the outcome is unknown', async () => {
    await failDeletion('timeout');
    services.auth.verifySession.mockRejectedValue(new ServiceError('unreachable'));

    await restartApp(app);

    expect(await screen.findByLabelText('Carbs today: 42 g')).toBeOnTheScreen();
    expect(listPendingDeletions(services.secureStorage)).toHaveLength(1);
  });
});
