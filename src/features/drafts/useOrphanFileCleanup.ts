import { useEffect } from 'react';

import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';

import { deleteOrphanFiles } from './mediaFiles';

/**
 * Deletes orphan files when the diary opens. It is not safe later, because a capture and a restore
 * write each file before its row.
 */
export function useOrphanFileCleanup(): void {
  const diary = useDiary();
  const { persistentFiles } = useServices();
  useEffect(() => {
    // After a failure, the next launch tries again.
    deleteOrphanFiles(diary, persistentFiles).catch(() => undefined);
  }, [diary, persistentFiles]);
}
