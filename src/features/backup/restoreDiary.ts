import { mergeUnpagedRecords, selectMealsById, upsertMeals } from '@/db/backupRows';
import type { Orm } from '@/db/database';
import type { DiaryCounts } from '@/db/diaryRepository';
import { insertReadings } from '@/db/readingRows';
import { getMealFilePaths, type Meal } from '@/domain/meal';
import { getDraftExpiry } from '@/features/drafts/draftExpiry';
import { deleteMealFiles, getMediaDirectory } from '@/features/meals/mediaFiles';
import type { Diary } from '@/providers/diary';
import type { FileStorage } from '@/services/device/types';

import { type Archive, readMealPage, readReadingPage } from './archiveReader';
import { getMediaEntryName } from './mealRecords';
import { type AdvanceProgress, type ProgressOptions, trackProgress } from './progress';

/** Counts the records that were added or updated, and the drafts that were skipped. */
export interface RestoreResult extends DiaryCounts {
  expiredDraftCount: number;
}

interface RestoreContext {
  archive: Archive;
  now: Date;
  files: FileStorage;
  existingPaths: Set<string>;
  advanceProgress: AdvanceProgress;
  result: RestoreResult;
  /** Deleted if the transaction fails. */
  writtenPaths: string[];
  /** The files of replaced meals, deleted once the transaction has committed. */
  obsoletePaths: string[];
}

/** A saved meal supersedes its draft whatever their times, because a draft expires. */
function supersedesMeal(meal: Meal, storedMeal: Meal): boolean {
  if (meal.status !== storedMeal.status) return meal.status === 'saved';
  return Date.parse(meal.updatedAt) > Date.parse(storedMeal.updatedAt);
}

async function restoreMediaFile(context: RestoreContext, meal: Meal, path: string): Promise<void> {
  const content = await context.archive.readEntry(getMediaEntryName(meal, path));
  context.writtenPaths.push(path);
  await context.files.writeFile(path, content);
  if (path === meal.photoUri) context.result.photoCount += 1;
}

async function restoreMeals(orm: Orm, context: RestoreContext, meals: Meal[]): Promise<void> {
  const storedMeals = await selectMealsById(
    orm,
    meals.map((meal) => meal.id),
  );
  const newerMeals: Meal[] = [];
  for (const meal of meals) {
    const storedMeal = storedMeals.find(({ id }) => id === meal.id);
    const storedPaths = storedMeal ? getMealFilePaths(storedMeal) : [];
    const paths = getMealFilePaths(meal);
    const isNewer = !storedMeal || supersedesMeal(meal, storedMeal);
    if (isNewer) {
      newerMeals.push(meal);
      context.obsoletePaths.push(...storedPaths.filter((path) => !paths.includes(path)));
    }
    for (const path of paths) {
      // A file that a stored meal uses is never overwritten, because a rollback could not undo that.
      const isNeeded = storedPaths.includes(path) ? !context.existingPaths.has(path) : isNewer;
      if (isNeeded) await restoreMediaFile(context, meal, path);
      context.advanceProgress({ photoCount: 1 });
    }
  }
  await upsertMeals(orm, newerMeals);
  context.result.mealCount += newerMeals.length;
  context.advanceProgress({ mealCount: meals.length });
}

async function restoreRecords(orm: Orm, context: RestoreContext, userId: string): Promise<void> {
  const { archive, now } = context;
  await mergeUnpagedRecords(orm, archive.manifest);
  for (const pageName of archive.manifest.mealPages) {
    const pageMeals = await readMealPage(archive, pageName, userId);
    const meals = pageMeals.filter((meal) => meal.status === 'saved' || getDraftExpiry(meal) > now);
    context.result.expiredDraftCount += pageMeals.length - meals.length;
    await restoreMeals(orm, context, meals);
  }
  for (const pageName of archive.manifest.readingPages) {
    const readings = await readReadingPage(archive, pageName, userId);
    context.result.readingCount += await insertReadings(orm, readings);
    context.advanceProgress({ readingCount: readings.length });
  }
}

/** Merges `archive` into the diary in one transaction. */
export async function restoreDiary(
  { database, userId }: Diary,
  files: FileStorage,
  archive: Archive,
  { now = new Date(), ...options }: ProgressOptions & { now?: Date } = {},
): Promise<RestoreResult> {
  const context: RestoreContext = {
    archive,
    now,
    files,
    existingPaths: new Set(await files.listFiles(getMediaDirectory(userId))),
    advanceProgress: trackProgress(archive.manifest.counts, options),
    result: { mealCount: 0, photoCount: 0, readingCount: 0, expiredDraftCount: 0 },
    writtenPaths: [],
    obsoletePaths: [],
  };
  try {
    await database.write((orm) => restoreRecords(orm, context, userId));
  } catch (error) {
    await deleteMealFiles(files, context.writtenPaths);
    throw error;
  }
  await deleteMealFiles(files, context.obsoletePaths);
  return context.result;
}
