import { getDatabaseFileName } from '@/db/database';
import { getAccountDirectory } from '@/providers/diary';
import { clearOperationMarkers } from '@/providers/operationMarkers';
import { loadSession, type Session, storeSession } from '@/providers/session';
import { getErrorCode } from '@/services/ServiceError';
import type { Services } from '@/services/Services';

import {
  listPendingDeletions,
  type PendingDeletion,
  removePendingDeletion,
  storePendingDeletion,
} from './pendingDeletions';

/** Deletes the server's record, and stores what a later launch needs to finish the deletion. */
export async function deleteServerAccount(
  { auth, secureStorage }: Services,
  { token, user }: Session,
): Promise<void> {
  const deletion = { userId: user.id, token };
  await storePendingDeletion(secureStorage, { ...deletion, isConfirmed: false });
  try {
    await auth.deleteAccount(token);
  } catch (error) {
    // An earlier request succeeded, from this phone or another.
    if (getErrorCode(error) !== 'account_deleted') throw error;
  }
  await storePendingDeletion(secureStorage, { ...deletion, isConfirmed: true });
}

/** Deletes everything that this phone holds for `userId`, whose database must be closed. */
export async function deleteLocalAccount(services: Services, userId: string): Promise<void> {
  await services.databaseFiles.deleteFile(getDatabaseFileName(userId));
  await services.persistentFiles.deleteDirectory(getAccountDirectory(userId));
  await services.cacheFiles.deleteDirectory(getAccountDirectory(userId));
  await clearOperationMarkers(services.preferenceStorage, userId);
  await removePendingDeletion(services.secureStorage, userId);
}

/** Rejects when the server gives no definite answer. */
async function checkAccountDeleted({ auth }: Services, token: string): Promise<boolean> {
  try {
    await auth.verifySession(token);
    return false;
  } catch (error) {
    const code = getErrorCode(error);
    if (code !== 'account_deleted' && code !== 'token_expired') throw error;
    return code === 'account_deleted';
  }
}

/** Never repeats the request, because a user who saw it fail may have decided to keep the account. */
async function resumeDeletion(
  services: Services,
  { userId, token, isConfirmed }: PendingDeletion,
): Promise<void> {
  const { secureStorage } = services;
  const isDeleted = isConfirmed || (await checkAccountDeleted(services, token));
  if (!isDeleted) return removePendingDeletion(secureStorage, userId);

  if (loadSession(secureStorage)?.user.id === userId) await storeSession(secureStorage, null);
  await deleteLocalAccount(services, userId);
}

/** Runs before any diary is opened. A deletion that fails stays pending until the next launch. */
export async function resumePendingDeletions(services: Services): Promise<void> {
  for (const deletion of listPendingDeletions(services.secureStorage)) {
    await resumeDeletion(services, deletion).catch(() => undefined);
  }
}
