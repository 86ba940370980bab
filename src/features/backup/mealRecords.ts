import type { Meal } from '@/domain/meal';
import { getMediaPath } from '@/features/meals/mediaFiles';

import type { MealRecord } from './archiveFormat';

function getExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}

/** Returns the archive entry that holds the file at `path`, which belongs to `meal`. */
export function getMediaEntryName(meal: Meal, path: string): string {
  return `media/${meal.id}.${getExtension(path)}`;
}

/** Removes everything that names the account. */
export function convertToMealRecord({ userId, photoUri, audioUri, ...fields }: Meal): MealRecord {
  return {
    ...fields,
    photoExtension: photoUri && getExtension(photoUri),
    audioExtension: audioUri && getExtension(audioUri),
  };
}

export function convertToMeal(
  { photoExtension, audioExtension, ...fields }: MealRecord,
  userId: string,
): Meal {
  return {
    ...fields,
    userId,
    photoUri: photoExtension && getMediaPath(userId, fields.id, photoExtension),
    audioUri: audioExtension && getMediaPath(userId, fields.id, audioExtension),
  };
}
