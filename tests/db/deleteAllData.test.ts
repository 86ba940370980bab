import { sql } from 'drizzle-orm';

import { deleteAllData } from '@/features/account/deleteAllData';

import { createFilledPhone, exportArchive, takeSnapshot } from '../support/backup';

it('deletes from every table except the profile', async () => {
  const { diary, services } = await createFilledPhone();
  const rows = await diary.database.read((orm) =>
    orm.values(sql`select name from sqlite_schema where type = 'table' and name != 'user_profile'`),
  );

  expect(rows.length).toBeGreaterThan(0);
  for (const [tableName] of rows) {
    services.databaseFiles.failStatements(new RegExp(`^delete from "${tableName}"$`));
    await expect(deleteAllData(diary, services)).rejects.toThrow(tableName);
  }
});

it('removes records, photos and recordings, and keeps the settings', async () => {
  const phone = await createFilledPhone();
  const { settings } = await takeSnapshot(phone);

  await deleteAllData(phone.diary, phone.services);

  expect(await takeSnapshot(phone)).toEqual({
    settings,
    meals: [],
    readings: [],
    importBatches: [],
    removedReadings: [],
    products: [],
    files: {},
  });
});

it('removes cached files', async () => {
  const phone = await createFilledPhone();
  await exportArchive(phone);

  await deleteAllData(phone.diary, phone.services);

  expect(await phone.services.cacheFiles.listFiles('accounts/user/exports')).toEqual([]);
});

it('keeps the files of another account', async () => {
  const { diary, services } = await createFilledPhone();
  await services.persistentFiles.writeFile('accounts/user-2/media/meal.jpg', 'photo');

  await deleteAllData(diary, services);

  expect(await services.persistentFiles.listFiles('accounts/user-2/media')).toHaveLength(1);
});

it('keeps every record and photo when the transaction fails', async () => {
  const phone = await createFilledPhone();
  const expected = await takeSnapshot(phone);
  phone.services.databaseFiles.failStatements(/COMMIT/);

  await expect(deleteAllData(phone.diary, phone.services)).rejects.toThrow('disk is full');

  expect(await takeSnapshot(phone)).toEqual(expected);
});
