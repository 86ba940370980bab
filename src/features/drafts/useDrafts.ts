import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { listDrafts } from '@/db/mealRepository';
import type { Meal } from '@/domain/meal';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useRefreshDiary } from '@/hooks/useRefreshDiary';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';

import { deleteExpiredDrafts, getDraftExpiry } from './draftExpiry';

/**
 * Returns the drafts that have not expired at `now`. It deletes the others only while the screen
 * has focus, because a screen above it may have one of them open.
 */
export function useDrafts(now: Date): Meal[] {
  const { database } = useDiary();
  const { persistentFiles } = useServices();
  const refreshDiary = useRefreshDiary();
  const isFocused = useIsFocused();
  const storedDrafts = useDiaryQuery(['drafts'], listDrafts) ?? [];
  const drafts = storedDrafts.filter((draft) => getDraftExpiry(draft) > now);
  const isDeletionDue = isFocused && drafts.length < storedDrafts.length;

  useEffect(() => {
    if (!isDeletionDue) return;
    // After a failure, the next change of `now` tries again.
    deleteExpiredDrafts(database, persistentFiles, now).then(refreshDiary, () => undefined);
  }, [isDeletionDue, database, persistentFiles, now, refreshDiary]);

  return drafts;
}
