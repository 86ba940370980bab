import { addHours } from 'date-fns/addHours';

import type { Database } from '@/db/database';
import { deleteDraftsUpTo } from '@/db/mealCleanupRepository';
import { formatRelativeDay, formatTime } from '@/domain/dates';
import { DRAFT_LIFETIME_HOURS } from '@/domain/limits';
import type { Meal } from '@/domain/meal';
import { deleteMealFiles } from '@/features/meals/mediaFiles';
import type { FileStorage } from '@/services/device/types';

export function getDraftExpiry(draft: Meal): Date {
  return addHours(draft.createdAt, DRAFT_LIFETIME_HOURS);
}

/** "tomorrow, 12:40" */
export function formatDraftExpiry(draft: Meal, now: Date): string {
  const expiry = getDraftExpiry(draft);
  return `${formatRelativeDay(expiry, now).toLowerCase()}, ${formatTime(expiry)}`;
}

export async function deleteExpiredDrafts(
  database: Database,
  files: FileStorage,
  now: Date,
): Promise<void> {
  const paths = await deleteDraftsUpTo(database, addHours(now, -DRAFT_LIFETIME_HOURS));
  await deleteMealFiles(files, paths);
}
