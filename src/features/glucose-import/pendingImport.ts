import type { Database } from '@/db/database';
import { hasImportBatch } from '@/db/importBatchRepository';
import type { KeyValueStorage } from '@/services/device/types';

/**
 * The batch id is recorded outside the diary for the duration of an import. If the app is killed,
 * SQLite rolls the batch back and the record remains.
 */
export interface PendingImport {
  record(batchId: string): Promise<void>;
  /** Never rejects: a record that remains is checked against the diary before it is reported. */
  clear(): Promise<void>;
  wasInterrupted(database: Database): Promise<boolean>;
}

export function getPendingImport(storage: KeyValueStorage, userId: string): PendingImport {
  const key = `pendingImport.${userId}`;
  return {
    record: (batchId) => storage.setItem(key, batchId),
    clear: () => storage.removeItem(key).catch(() => undefined),
    async wasInterrupted(database) {
      const batchId = storage.getItem(key);
      return batchId !== null && !(await hasImportBatch(database, batchId));
    },
  };
}
