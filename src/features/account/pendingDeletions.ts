import { z } from 'zod';

import type { KeyValueStorage } from '@/services/device/types';

const STORAGE_KEY = 'pendingAccountDeletions';

const pendingDeletionSchema = z.object({
  userId: z.string(),
  token: z.string(),
  /** The server has answered that the account is deleted. */
  isConfirmed: z.boolean(),
});

/** An account deletion that was started on this phone and has not finished. */
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

export function listPendingDeletions(secureStorage: KeyValueStorage): PendingDeletion[] {
  try {
    const json = secureStorage.getItem(STORAGE_KEY) ?? '[]';
    return z.array(pendingDeletionSchema).parse(JSON.parse(json));
  } catch {
    // Android's keystore can lose its key, which must not prevent every later launch.
    return [];
  }
}

function listOtherDeletions(secureStorage: KeyValueStorage, userId: string): PendingDeletion[] {
  return listPendingDeletions(secureStorage).filter((deletion) => deletion.userId !== userId);
}

export function storePendingDeletion(
  secureStorage: KeyValueStorage,
  deletion: PendingDeletion,
): Promise<void> {
  const deletions = [...listOtherDeletions(secureStorage, deletion.userId), deletion];
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(deletions));
}

export function removePendingDeletion(
  secureStorage: KeyValueStorage,
  userId: string,
): Promise<void> {
  return secureStorage.setItem(
    STORAGE_KEY,
    JSON.stringify(listOtherDeletions(secureStorage, userId)),
  );
}
