import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { selectUnpagedRecords } from '@/db/backupRows';
import { selectMeals } from '@/db/mealRows';
import { insertReadings } from '@/db/readingRows';
import { glucoseReadings, importBatches, removedReadings } from '@/db/schema/glucose';
import { userProducts } from '@/db/schema/products';
import { convertToMgDl } from '@/domain/glucose';
import { openArchive } from '@/features/backup/archiveReader';
import { exportDiary } from '@/features/backup/exportDiary';
import { restoreDiary } from '@/features/backup/restoreDiary';

import { buildTestItem, buildTestMeal, buildTestReading, NOW } from './builders';
import { createTestServices } from './createTestServices';
import { openTestDiary } from './openTestDiary';
import { createPickedDocument } from './pickedDocument';

export const PHOTO_PATH = 'accounts/user/media/lunch.jpg';
const AUDIO_PATH = 'accounts/user/media/draft.m4a';

export const LUNCH = buildTestMeal({
  id: 'lunch',
  photoUri: PHOTO_PATH,
  notes: 'Crème brûlée 🍮, "shared"\nwith a friend',
  overrideCarbsG: 0,
  isFavorite: true,
  items: [
    buildTestItem({ id: 'rice' }),
    buildTestItem({
      id: 'juice',
      name: 'Juice',
      portionUnit: 'ml',
      hasStatedCarbs: true,
      originalName: 'Orange juice',
      alternatives: [{ foodId: 'apple-juice', portionG: 248, isPortionAssumed: true }],
    }),
  ],
});
export const DRAFT = buildTestMeal({
  id: 'draft',
  eatenAt: '2027-01-08T16:00',
  status: 'draft',
  inputMethod: 'voice',
  audioUri: AUDIO_PATH,
  items: [],
});
export const PRODUCT = {
  barcode: '3017620422003',
  name: 'Spread',
  carbsPer100G: 57.5,
  servingG: 15,
  portionUnit: 'g',
  updatedAt: '2027-01-02T10:00:00.000Z',
};

export async function createPhone(content = {}) {
  const services = createTestServices();
  return { services, diary: await openTestDiary(services, content) };
}

/** A phone whose diary has every kind of record: 2 meals, 1 photo, 1 recording and 2 readings. */
export async function createFilledPhone() {
  const phone = await createPhone({
    meals: [LUNCH, DRAFT],
    profile: {
      glucoseUnit: 'mmol/L',
      isGlucoseUnitConfirmed: true,
      subtractsFiber: true,
      importTimeZone: 'Europe/Paris',
    },
  });
  await phone.diary.database.write(async (orm) => {
    await orm.insert(userProducts).values(PRODUCT);
    await orm.insert(importBatches).values({
      id: 'batch',
      fileName: 'sensor.csv',
      rowCount: 1,
      skippedCount: 2,
      importedAt: '2027-01-08T09:00:00.000Z',
    });
    await orm
      .insert(removedReadings)
      .values({ takenAt: '2027-01-08T01:00:00.000Z', valueMgDl: 55, importBatchId: 'batch' });
    await insertReadings(orm, [
      buildTestReading({ id: 'typed', valueMgDl: convertToMgDl(5.7, 'mmol/L') }),
      buildTestReading({
        id: 'imported',
        takenAt: '2027-01-08T03:00',
        valueMgDl: 40,
        source: 'import',
        importBatchId: 'batch',
        deviceKind: 'sensor',
        sensorLimitFlag: 'low',
      }),
    ]);
  });
  await phone.services.persistentFiles.writeFile(PHOTO_PATH, 'photo bytes');
  await phone.services.persistentFiles.writeFile(AUDIO_PATH, 'audio bytes');
  return phone;
}

/** Returns every record and media file of the phone's diary. */
export async function takeSnapshot({ services, diary }) {
  const files = {};
  for (const path of await services.persistentFiles.listFiles(`accounts/${diary.userId}/media`)) {
    files[path] = strFromU8(await services.persistentFiles.readFile(path));
  }
  return diary.database.read(async (orm) => ({
    ...(await selectUnpagedRecords(orm)),
    meals: await selectMeals(orm, undefined),
    readings: await orm.select().from(glucoseReadings).orderBy(glucoseReadings.takenAt),
    files,
  }));
}

export async function exportArchive({ services, diary }, options) {
  const { path } = await exportDiary(diary, services, options);
  return services.cacheFiles.readFile(path);
}

export async function restoreArchive({ services, diary }, bytes, options) {
  const archive = await openArchive(createPickedDocument(bytes));
  return restoreDiary(diary, services.persistentFiles, archive, { now: new Date(NOW), ...options });
}

/** Returns a valid ZIP file in which `searchText` is replaced in the entry `name`. */
export function replaceInEntry(bytes, name, searchText, replacement) {
  const entries = unzipSync(bytes);
  const text = strFromU8(entries[name]);
  expect(text).toContain(searchText);
  return zipSync({
    ...entries,
    [name]: Uint8Array.from(strToU8(text.replace(searchText, replacement))),
  });
}
