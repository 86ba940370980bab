import { compactDatabase, deleteAllRecords } from '@/db/diaryRepository';
import { type Diary, getAccountDirectory } from '@/providers/diary';
import type { DeviceServices } from '@/services/device/types';

/** Empties the diary and keeps its settings. Running it again finishes an interrupted run. */
export async function deleteAllData(
  { database, userId }: Diary,
  { persistentFiles, cacheFiles }: Pick<DeviceServices, 'persistentFiles' | 'cacheFiles'>,
): Promise<void> {
  const directory = getAccountDirectory(userId);
  // The cache goes first, because a transaction needs free space.
  await cacheFiles.deleteDirectory(directory);
  await deleteAllRecords(database);
  await persistentFiles.deleteDirectory(directory);
  await compactDatabase(database);
}
