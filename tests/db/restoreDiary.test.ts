import { addMinutes } from 'date-fns/addMinutes';
import { unzipSync, zipSync } from 'fflate';

import { findMeal, storeMeal } from '@/db/mealRepository';
import { getProfile } from '@/db/profileRepository';
import { storeReading } from '@/db/readingRepository';
import { findUserProduct, storeUserProduct } from '@/db/userProductRepository';
import { convertToMgDl } from '@/domain/glucose';
import { deleteAllData } from '@/features/account/deleteAllData';
import { openDiary } from '@/providers/diary';

import {
  createFilledPhone,
  createPhone,
  DRAFT,
  exportArchive,
  LUNCH,
  PHOTO_PATH,
  PRODUCT,
  restoreArchive,
  takeSnapshot,
} from '../support/backup';
import { buildTestMeal, buildTestReading } from '../support/builders';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-02-01T00:00:00.000Z';

let oldPhone;
let archiveBytes;

beforeEach(async () => {
  oldPhone = await createFilledPhone();
  archiveBytes = await exportArchive(oldPhone);
});

it('gives an identical diary after export, delete and restore', async () => {
  const expected = await takeSnapshot(oldPhone);
  await deleteAllData(oldPhone.diary, oldPhone.services);

  const counts = await restoreArchive(oldPhone, archiveBytes);

  expect(counts).toEqual({ mealCount: 2, photoCount: 1, readingCount: 2, expiredDraftCount: 0 });
  expect(await takeSnapshot(oldPhone)).toEqual(expected);
});

it('gives an identical diary and settings on a new phone', async () => {
  const newPhone = await createPhone();

  await restoreArchive(newPhone, archiveBytes);

  expect(await takeSnapshot(newPhone)).toEqual(await takeSnapshot(oldPhone));
});

it.each([
  { mealCount: 0, readingCount: 0 },
  { mealCount: 50, readingCount: 2000 },
  { mealCount: 101, readingCount: 2001 },
])('restores $mealCount meals and $readingCount readings', async ({ mealCount, readingCount }) => {
  const listTimes = (length) =>
    Array.from({ length }, (_value, index) => addMinutes(EARLIER, index));
  const phone = await createPhone({
    meals: listTimes(mealCount).map((eatenAt) => buildTestMeal({ eatenAt })),
    readings: listTimes(readingCount).map((takenAt) => buildTestReading({ takenAt })),
  });

  const counts = await restoreArchive(await createPhone(), await exportArchive(phone));

  expect(counts).toMatchObject({ mealCount, readingCount });
});

it('assigns records and files to the account that restores them', async () => {
  const { services } = oldPhone;
  const diary = await openDiary(services, { id: 'other', authSubject: 'other@example.com' });

  await restoreArchive({ services, diary }, archiveBytes);

  expect(await takeSnapshot({ services, diary })).toMatchObject({
    meals: [
      { userId: 'other', audioUri: 'accounts/other/media/draft.m4a' },
      { userId: 'other', photoUri: 'accounts/other/media/lunch.jpg' },
    ],
    readings: [{ userId: 'other' }, { userId: 'other' }],
    files: { 'accounts/other/media/lunch.jpg': 'photo bytes' },
  });
});

it('adds nothing the second time', async () => {
  const newPhone = await createPhone();
  await restoreArchive(newPhone, archiveBytes);

  const counts = await restoreArchive(newPhone, archiveBytes);

  expect(counts).toMatchObject({ mealCount: 0, photoCount: 0, readingCount: 0 });
  expect(await takeSnapshot(newPhone)).toEqual(await takeSnapshot(oldPhone));
});

it('skips an expired draft and its recording', async () => {
  const newPhone = await createPhone();

  await restoreArchive(newPhone, archiveBytes, { now: new Date('2027-01-09T16:00') });

  const { meals, files } = await takeSnapshot(newPhone);
  expect(meals).toEqual([LUNCH]);
  expect(Object.keys(files)).toEqual([PHOTO_PATH]);
});

it('keeps the exact value of every reading that can be typed in mmol/L', async () => {
  const phone = await createPhone();
  for (let tenths = 12; tenths <= 333; tenths += 1) {
    const valueMgDl = convertToMgDl(tenths / 10, 'mmol/L');
    await storeReading(phone.diary.database, buildTestReading({ valueMgDl }), 'mmol/L');
  }
  const newPhone = await createPhone();

  await restoreArchive(newPhone, await exportArchive(phone));

  expect(await takeSnapshot(newPhone)).toEqual(await takeSnapshot(phone));
});

it('reads an export that was unpacked and compressed again inside a directory', async () => {
  const newPhone = await createPhone();

  await restoreArchive(newPhone, zipSync({ 'farro-diary (1)': unzipSync(archiveBytes) }));

  expect(await takeSnapshot(newPhone)).toEqual(await takeSnapshot(oldPhone));
});

it.each([
  ['keeps a meal that was edited later', { ...LUNCH, updatedAt: LATER }, 'edited'],
  ['replaces a meal that was edited earlier', { ...LUNCH, updatedAt: EARLIER }, LUNCH.notes],
  [
    'keeps a saved meal over its draft',
    { ...DRAFT, status: 'saved', updatedAt: EARLIER },
    'edited',
  ],
])('%s', async (_name, storedMeal, expectedNotes) => {
  const phone = await createPhone({ meals: [{ ...storedMeal, notes: 'edited' }] });

  await restoreArchive(phone, archiveBytes);

  expect((await findMeal(phone.diary.database, storedMeal.id)).notes).toBe(expectedNotes);
});

it.each([
  [LATER, 10],
  [EARLIER, 57.5],
])('keeps the newer product when the stored one dates from %s', async (updatedAt, expected) => {
  const { database } = oldPhone.diary;
  await storeUserProduct(database, { ...PRODUCT, carbsPer100G: 10, updatedAt });

  await restoreArchive(oldPhone, archiveBytes);

  expect((await findUserProduct(database, PRODUCT.barcode)).carbsPer100G).toBe(expected);
});

it('keeps the settings that the user chose on the new phone', async () => {
  const profile = {
    glucoseUnit: 'mg/dL',
    isGlucoseUnitConfirmed: true,
    subtractsFiber: false,
    isFiberSettingConfirmed: true,
    importTimeZone: 'America/Chicago',
  };
  const newPhone = await createPhone({ profile });

  await restoreArchive(newPhone, archiveBytes);

  expect(await getProfile(newPhone.diary.database)).toMatchObject(profile);
});

it('skips a reading whose time and value are stored under another id', async () => {
  const newPhone = await createPhone({
    readings: [buildTestReading({ takenAt: '2027-01-08T03:00', valueMgDl: 40 })],
  });

  expect((await restoreArchive(newPhone, archiveBytes)).readingCount).toBe(1);
});

it('brings back the missing photo of a stored meal', async () => {
  await oldPhone.services.persistentFiles.deleteFile(PHOTO_PATH);

  await restoreArchive(oldPhone, archiveBytes);

  expect((await takeSnapshot(oldPhone)).files[PHOTO_PATH]).toBe('photo bytes');
});

it('overwrites a partial file that an interrupted restore left', async () => {
  const newPhone = await createPhone();
  await newPhone.services.persistentFiles.writeFile(PHOTO_PATH, 'pho');

  await restoreArchive(newPhone, archiveBytes);

  expect((await takeSnapshot(newPhone)).files[PHOTO_PATH]).toBe('photo bytes');
});

it('deletes the recording of a draft that it replaces with the saved meal', async () => {
  const otherPhone = await createPhone();
  await storeMeal(otherPhone.diary.database, { ...DRAFT, status: 'saved', audioUri: null });

  await restoreArchive(oldPhone, await exportArchive(otherPhone));

  expect(Object.keys((await takeSnapshot(oldPhone)).files)).toEqual([PHOTO_PATH]);
});
