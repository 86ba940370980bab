import type { Database } from '@/db/database';
import { deleteMealRows } from '@/db/mealRepository';
import { getMealFilePaths, type Meal } from '@/domain/meal';
import type { FileStorage } from '@/services/device/types';

import { deleteMealFiles } from './mediaFiles';

/** Deletes the rows before the files, so that an interruption never leaves a meal without its photo. */
export async function deleteMeal(
  database: Database,
  files: FileStorage,
  meal: Meal,
): Promise<void> {
  await deleteMealRows(database, meal.id);
  await deleteMealFiles(files, getMealFilePaths(meal));
}
