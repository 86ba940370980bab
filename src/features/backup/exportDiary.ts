import {
  forEachReadingPage,
  selectMealIds,
  selectMealsById,
  selectReadingGroups,
  selectUnpagedRecords,
} from '@/db/backupRows';
import type { Orm } from '@/db/database';
import { selectDiaryCounts } from '@/db/diaryRepository';
import { formatIsoDate } from '@/domain/dates';
import { getMealFilePaths, type Meal } from '@/domain/meal';
import { getMediaDirectory } from '@/features/meals/mediaFiles';
import { type Diary, getAccountDirectory } from '@/providers/diary';
import type { DeviceServices, FileStorage } from '@/services/device/types';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

import { FORMAT_NAME, FORMAT_VERSION, type Manifest, MANIFEST_ENTRY_NAME } from './archiveFormat';
import { convertToMealRecord, getMediaEntryName } from './mealRecords';
import { type AdvanceProgress, type ProgressOptions, trackProgress } from './progress';
import { createZipWriter, type ZipWriter } from './zip/zipWriter';

// A page is encoded in one synchronous step, so these sizes limit how long the screen waits.
const MEAL_PAGE_SIZE = 50;
const READING_PAGE_SIZE = 2000;

interface ExportContext {
  orm: Orm;
  zip: ZipWriter;
  files: FileStorage;
  existingPaths: Set<string | null>;
  advanceProgress: AdvanceProgress;
}

export interface ExportResult {
  /** The archive's path in `cacheFiles`. */
  path: string;
  /** The photos that meals refer to but that are no longer on the phone. */
  missingPhotoCount: number;
}

async function writePage(
  zip: ZipWriter,
  directory: string,
  pageNames: string[],
  page: unknown,
): Promise<void> {
  const name = `${directory}/${String(pageNames.length + 1).padStart(5, '0')}.json`;
  await zip.addJson(name, page);
  pageNames.push(name);
}

function omitMissingMedia(meal: Meal, existingPaths: Set<string | null>): Meal {
  return {
    ...meal,
    photoUri: existingPaths.has(meal.photoUri) ? meal.photoUri : null,
    audioUri: existingPaths.has(meal.audioUri) ? meal.audioUri : null,
  };
}

async function writeMeals(
  context: ExportContext,
): Promise<{ mealPages: string[]; photoCount: number }> {
  const { orm, zip, files, existingPaths, advanceProgress } = context;
  const mealIds = await selectMealIds(orm);
  const mealPages: string[] = [];
  let photoCount = 0;
  for (const pageIds of splitIntoChunks(mealIds, MEAL_PAGE_SIZE)) {
    const storedMeals = await selectMealsById(orm, pageIds);
    const meals = storedMeals.map((meal) => omitMissingMedia(meal, existingPaths));
    await writePage(zip, 'meals', mealPages, meals.map(convertToMealRecord));
    advanceProgress({ mealCount: meals.length });
    for (const meal of meals) {
      if (meal.photoUri) photoCount += 1;
      for (const path of getMealFilePaths(meal)) {
        await zip.addFile(getMediaEntryName(meal, path), await files.readFile(path));
        advanceProgress({ photoCount: 1 });
      }
    }
  }
  return { mealPages, photoCount };
}

async function writeReadings({ orm, zip, advanceProgress }: ExportContext): Promise<string[]> {
  const readingPages: string[] = [];
  for (const group of await selectReadingGroups(orm)) {
    await forEachReadingPage(orm, group, READING_PAGE_SIZE, async (page) => {
      await writePage(zip, 'readings', readingPages, page);
      advanceProgress({ readingCount: page.rows.length });
    });
  }
  return readingPages;
}

/** Writes the whole diary to one ZIP file, which replaces the previous export. */
export async function exportDiary(
  { database, userId }: Diary,
  { persistentFiles, cacheFiles }: Pick<DeviceServices, 'persistentFiles' | 'cacheFiles'>,
  options: ProgressOptions = {},
): Promise<ExportResult> {
  const now = new Date();
  const directory = `${getAccountDirectory(userId)}/exports`;
  const path = `${directory}/farro-diary-${formatIsoDate(now)}.zip`;

  async function writeArchive(orm: Orm): Promise<ExportResult> {
    const counts = await selectDiaryCounts(orm);
    const zip = createZipWriter((bytes) => cacheFiles.appendToFile(path, bytes));
    const context: ExportContext = {
      orm,
      zip,
      files: persistentFiles,
      existingPaths: new Set(await persistentFiles.listFiles(getMediaDirectory(userId))),
      advanceProgress: trackProgress(counts, options),
    };
    const { mealPages, photoCount } = await writeMeals(context);
    const manifest: Manifest = {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      exportedAt: now.toISOString(),
      counts: { ...counts, photoCount },
      mealPages,
      readingPages: await writeReadings(context),
      ...(await selectUnpagedRecords(orm)),
    };
    await zip.addJson(MANIFEST_ENTRY_NAME, manifest);
    await zip.close();
    return { path, missingPhotoCount: counts.photoCount - photoCount };
  }

  // One queued operation, so that neither a write nor another export runs between two pages.
  return database.read(async (orm) => {
    await cacheFiles.deleteDirectory(directory);
    try {
      return await writeArchive(orm);
    } catch (error) {
      await cacheFiles.deleteDirectory(directory);
      throw error;
    }
  });
}
