import { useEffect } from 'react';

import { deleteOrphanFiles, getMediaDirectory } from '@/features/meals/mediaFiles';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';

/** The database runs one query at a time, and Today's queries must not wait for this one. */
const CLEANUP_DELAY_MS = 2000;

/**
 * Deletes the orphans among the files that exist when the diary opens. A later listing is not safe,
 * because a capture and a restore write each file before its row. After a failure, the next launch
 * tries again.
 */
export function useOrphanFileCleanup(): void {
  const { database, userId } = useDiary();
  const { persistentFiles } = useServices();
  useEffect(() => {
    const listing = persistentFiles.listFiles(getMediaDirectory(userId)).catch(() => []);
    const timer = setTimeout(() => {
      listing
        .then((storedPaths) => deleteOrphanFiles(database, persistentFiles, storedPaths))
        .catch(() => undefined);
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [database, userId, persistentFiles]);
}
