import type { Database } from '@/db/database';
import { listMediaPaths } from '@/db/mealCleanupRepository';
import { getAccountDirectory } from '@/providers/diary';
import type { FileStorage } from '@/services/device/types';

export function getMediaDirectory(userId: string): string {
  return `${getAccountDirectory(userId)}/media`;
}

export function getMediaPath(userId: string, mealId: string, extension: string): string {
  return `${getMediaDirectory(userId)}/${mealId}.${extension}`;
}

/** Deletes files that no row refers to any more. A failure leaves an orphan file and is ignored. */
export async function deleteMealFiles(files: FileStorage, paths: (string | null)[]): Promise<void> {
  await Promise.allSettled(
    paths.filter((path) => path !== null).map((path) => files.deleteFile(path)),
  );
}

/** Deletes the `storedPaths` that no meal refers to, such as files left by a crash. */
export async function deleteOrphanFiles(
  database: Database,
  files: FileStorage,
  storedPaths: string[],
): Promise<void> {
  const referencedPaths = new Set(await listMediaPaths(database));
  await deleteMealFiles(
    files,
    storedPaths.filter((path) => !referencedPaths.has(path)),
  );
}
