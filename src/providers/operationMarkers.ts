import type { KeyValueStorage } from '@/services/device/types';

const OPERATION_NAMES = ['import', 'restore'] as const;

/**
 * A value that is stored outside the diary while a long transaction runs. If the app is killed,
 * SQLite rolls the transaction back and the marker remains, so the next launch can tell the user.
 */
interface OperationMarker {
  trackOperation<Result>(operation: () => Promise<Result>, value?: string): Promise<Result>;
  getValue(): string | null;
  /** Never rejects, because a marker that remains only causes a notice. */
  clear(): Promise<void>;
}

export function getOperationMarker(
  storage: KeyValueStorage,
  userId: string,
  operationName: (typeof OPERATION_NAMES)[number],
): OperationMarker {
  const key = `pendingOperation.${operationName}.${userId}`;
  const clear = (): Promise<void> => storage.removeItem(key).catch(() => undefined);

  return {
    async trackOperation(operation, value = 'pending') {
      await storage.setItem(key, value);
      return operation().finally(clear);
    },
    getValue: () => storage.getItem(key),
    clear,
  };
}

export async function clearOperationMarkers(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  for (const name of OPERATION_NAMES) await getOperationMarker(storage, userId, name).clear();
}
