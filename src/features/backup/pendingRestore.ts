import type { KeyValueStorage } from '@/services/device/types';

export function getPendingRestoreKey(userId: string): string {
  return `pendingRestore.${userId}`;
}

/** Stores a marker while `runRestore` runs. It remains only if the app is killed meanwhile. */
export async function trackPendingRestore<Result>(
  storage: KeyValueStorage,
  userId: string,
  runRestore: () => Promise<Result>,
): Promise<Result> {
  const key = getPendingRestoreKey(userId);
  await storage.setItem(key, 'true');
  try {
    return await runRestore();
  } finally {
    // A marker left behind only causes a notice, so it must not change the reported outcome.
    await storage.removeItem(key).catch(() => undefined);
  }
}
