import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles, SqlValue } from '@/db/connection';

export const sqliteFiles: DatabaseFiles = {
  async openConnection(fileName) {
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      async execute(source, parameters = []) {
        const statement = await database.prepareAsync(source);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },

  async deleteFile(fileName) {
    // Opening creates a missing file, and closing removes a write-ahead log left by a crash.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    await database.execAsync('PRAGMA journal_mode = DELETE');
    await database.closeAsync();
    await deleteDatabaseAsync(fileName);
  },
};
