import { readFileSync } from 'node:fs';

import {
  createPhone,
  DRAFT,
  LUNCH,
  PRODUCT,
  restoreArchive,
  takeSnapshot,
} from '../support/backup';

it('restores an archive of format version 1', async () => {
  const phone = await createPhone();

  await restoreArchive(
    phone,
    Uint8Array.from(readFileSync('tests/fixtures/exports/version-1.zip')),
  );

  expect(await takeSnapshot(phone)).toMatchObject({
    settings: { glucoseUnit: 'mmol/L', subtractsFiber: true, importTimeZone: 'Europe/Paris' },
    meals: [DRAFT, LUNCH],
    readings: [
      { takenAt: '2027-01-08T02:00:00.000Z', valueMgDl: 40, sensorLimitFlag: 'low' },
      { takenAt: '2027-01-08T11:00:00.000Z', valueMgDl: 102.6912, deviceKind: 'meter' },
    ],
    importBatches: [{ id: 'batch', fileName: 'sensor.csv' }],
    removedReadings: [{ valueMgDl: 55, importBatchId: 'batch' }],
    products: [PRODUCT],
    files: {
      'accounts/user/media/lunch.jpg': 'photo bytes',
      'accounts/user/media/draft.m4a': 'audio bytes',
    },
  });
});
