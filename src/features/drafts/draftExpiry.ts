import { addHours } from 'date-fns/addHours';

import type { Database } from '@/db/database';
import { deleteDraftsUpTo } from '@/db/mealCleanupRepository';
import { DRAFT_LIFETIME_HOURS } from '@/domain/limits';
import type { Meal } from '@/domain/meal';
import { deleteMealFiles } from '@/features/meals/deleteMeal';
import type { FileStorage } from '@/services/device/types';

export function getDraftExpiry(draft: Meal): Date {
  return addHours(draft.createdAt, DRAFT_LIFETIME_HOURS);
}

export async function deleteExpiredDrafts(
  database: Database,
  files: FileStorage,
  now: Date,
): Promise<void> {
  const paths = await deleteDraftsUpTo(database, addHours(now, -DRAFT_LIFETIME_HOURS));
  await deleteMealFiles(files, paths);
}
