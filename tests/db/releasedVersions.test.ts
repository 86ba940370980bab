import { readFileSync } from 'node:fs';

import { getDatabaseFileName } from '@/db/database';
import { getMealPage } from '@/db/historyRepository';
import { findCachedProduct } from '@/db/productCacheRepository';
import { isFavoriteMeal } from '@/db/repeatedMealRepository';

import {
  createPhone,
  DRAFT,
  LUNCH,
  PRODUCT,
  restoreArchive,
  takeSnapshot,
} from '../support/backup';
import { createTestServices } from '../support/createTestServices';
import { TEST_SESSION } from '../support/fakeAuthService';
import { openTestDiary } from '../support/openTestDiary';

/** Both fixtures of version 1 hold these records. */
const VERSION_1_RECORDS = {
  settings: { glucoseUnit: 'mmol/L', subtractsFiber: true, importTimeZone: 'Europe/Paris' },
  meals: [DRAFT, LUNCH],
  readings: [
    { takenAt: '2027-01-08T02:00:00.000Z', valueMgDl: 40, sensorLimitFlag: 'low' },
    { takenAt: '2027-01-08T11:00:00.000Z', valueMgDl: 102.6912, deviceKind: 'meter' },
  ],
  importBatches: [{ id: 'batch', fileName: 'sensor.csv' }],
  removedReadings: [{ valueMgDl: 55, importBatchId: 'batch' }],
  products: [PRODUCT],
};

it('restores an archive of format version 1', async () => {
  const phone = await createPhone();

  await restoreArchive(phone, readFileSync('tests/fixtures/exports/version-1.zip'));

  expect(await takeSnapshot(phone)).toMatchObject({
    ...VERSION_1_RECORDS,
    files: {
      'accounts/user/media/lunch.jpg': 'photo bytes',
      'accounts/user/media/draft.m4a': 'audio bytes',
    },
  });
});

describe('a database of version 1', () => {
  let services;
  let diary;

  beforeEach(async () => {
    services = createTestServices();
    const fileName = getDatabaseFileName(TEST_SESSION.user.id);
    const connection = await services.databaseFiles.openConnection(fileName);
    await connection.execute(readFileSync('tests/fixtures/databases/version-1.sql', 'utf8'));
    diary = await openTestDiary(services);
  });

  it('keeps every record', async () => {
    expect(await takeSnapshot({ services, diary })).toMatchObject(VERSION_1_RECORDS);
  });

  it('keeps its cached products', async () => {
    expect(await findCachedProduct(diary.database, PRODUCT.barcode)).toMatchObject({
      name: 'Hazelnut spread',
      carbsPer100G: 56,
    });
  });

  it('finds its meals in a search', async () => {
    const { meals } = await getMealPage(diary.database, { searchText: 'juice' });

    expect(meals.map((meal) => meal.id)).toEqual(['lunch']);
  });

  it('matches its meals to later occasions', async () => {
    expect(await isFavoriteMeal(diary.database, { ...LUNCH, id: 'later' })).toBe(true);
  });
});
