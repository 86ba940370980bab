import { listMediaPaths } from '@/db/mealCleanupRepository';
import { deleteMealFiles } from '@/features/meals/deleteMeal';
import { type Diary, getAccountDirectory } from '@/providers/diary';
import type { FileStorage } from '@/services/device/types';

export function getMediaDirectory(userId: string): string {
  return `${getAccountDirectory(userId)}/media`;
}

export function getMediaPath(userId: string, mealId: string, extension: 'jpg' | 'm4a'): string {
  return `${getMediaDirectory(userId)}/${mealId}.${extension}`;
}

/** Deletes the photos and recordings that no meal refers to, such as those left by a crash. */
export async function deleteOrphanFiles(
  { database, userId }: Diary,
  files: FileStorage,
): Promise<void> {
  const storedPaths = await files.listFiles(getMediaDirectory(userId));
  const referencedPaths = new Set(await listMediaPaths(database));
  await deleteMealFiles(
    files,
    storedPaths.filter((path) => !referencedPaths.has(path)),
  );
}
