import { strFromU8, unzipSync } from 'fflate';

import { deleteMealRows } from '@/db/mealRepository';
import { exportDiary } from '@/features/backup/exportDiary';

import {
  createFilledPhone,
  createPhone,
  exportArchive,
  PHOTO_PATH,
  restoreArchive,
} from '../support/backup';

const EXPORT_DIRECTORY = 'accounts/user/exports';

it('writes a ZIP file that another reader opens', async () => {
  const bytes = await exportArchive(await createFilledPhone());

  expect(Object.keys(unzipSync(bytes))).toEqual([
    'meals/00001.json',
    'media/draft.m4a',
    'media/lunch.jpg',
    'readings/00001.json',
    'readings/00002.json',
    'farro.json',
  ]);
});

it('leaves out the account id and email', async () => {
  const bytes = await exportArchive(await createFilledPhone());

  const texts = Object.values(unzipSync(bytes)).map((content) => strFromU8(content));
  expect(texts.join('')).not.toMatch(/userId|accounts\/|example\.com/);
});

it('exports a meal whose photo file is missing, and counts the photo', async () => {
  const { diary, services } = await createFilledPhone();
  await services.persistentFiles.deleteFile(PHOTO_PATH);

  const { path, missingPhotoCount } = await exportDiary(diary, services);

  expect(missingPhotoCount).toBe(1);
  const counts = await restoreArchive(
    await createPhone(),
    await services.cacheFiles.readFile(path),
  );
  expect(counts).toMatchObject({ mealCount: 2, photoCount: 0, readingCount: 2 });
});

it('replaces the previous export instead of appending to it', async () => {
  const phone = await createFilledPhone();
  await exportArchive(phone);
  await deleteMealRows(phone.diary.database, 'lunch');

  const bytes = await exportArchive(phone);

  expect(strFromU8(bytes, true)).not.toContain('photo bytes');
});

describe('with a photo larger than the write buffer', () => {
  let phone;
  let appendToFile;

  beforeEach(async () => {
    phone = await createFilledPhone();
    await phone.services.persistentFiles.writeFile(PHOTO_PATH, new Uint8Array(3_000_000));
    appendToFile = jest.spyOn(phone.services.cacheFiles, 'appendToFile');
  });

  it('writes the archive in parts', async () => {
    const bytes = await exportArchive(phone);

    expect(appendToFile).toHaveBeenCalledTimes(2);
    expect(unzipSync(bytes)['media/lunch.jpg']).toHaveLength(3_000_000);
  });

  it('leaves no partial file when the disk fails', async () => {
    phone.services.databaseFiles.failStatements(/from "import_batches"/);

    await expect(exportArchive(phone)).rejects.toThrow();

    expect(await phone.services.cacheFiles.listFiles(EXPORT_DIRECTORY)).toEqual([]);
  });

  it('leaves no partial file when it is aborted', async () => {
    const controller = new AbortController();
    const onProgress = () => appendToFile.mock.calls.length > 0 && controller.abort();

    const result = exportArchive(phone, { signal: controller.signal, onProgress });

    await expect(result).rejects.toThrow('aborted');
    expect(await phone.services.cacheFiles.listFiles(EXPORT_DIRECTORY)).toEqual([]);
  });
});

it('reports progress up to 100 percent', async () => {
  const percents = [];

  await exportArchive(await createFilledPhone(), {
    onProgress: (percent) => percents.push(percent),
  });

  expect(percents).toEqual([16, 99, 100, 100, 100]);
});
