import { randomUUID } from 'node:crypto';

import { deleteImportBatch, listImportBatches } from '@/db/importBatchRepository';
import { getProfile } from '@/db/profileRepository';
import { deleteReading, findFirstReadingFrom, storeReading } from '@/db/readingRepository';
import { createImportDraft, storeImportDraft } from '@/features/glucose-import/importDraft';
import { detectTable } from '@/features/glucose-import/reader/table';

import { buildGlucoseExport, EXPORT_LAYOUTS } from '../../dev/sample/sampleGlucoseExport';
import { createTestServices } from '../support/createTestServices';
import { openTestDiary } from '../support/openTestDiary';

const ignoreProgress = async () => undefined;

async function createDraft({ database }, end, checkpoint = ignoreProgress) {
  const table = detectTable(buildGlucoseExport(EXPORT_LAYOUTS.LibreView, 5000, new Date(end)));
  const source = { fileName: 'export.csv', table, choices: { timeZone: 'Asia/Tokyo' } };
  return createImportDraft(database, source, checkpoint);
}

let diary;

async function importExport(end) {
  return storeImportDraft(diary, await createDraft(diary, end), randomUUID(), ignoreProgress);
}

beforeEach(async () => {
  diary = await openTestDiary(createTestServices());
});

it('stores only the new day of an overlapping export', async () => {
  await importExport('2025-06-20');

  await importExport('2025-06-21');

  expect(await listImportBatches(diary.database)).toMatchObject([
    { readingCount: 288 },
    { readingCount: 5000 },
  ]);
});

describe.each([
  ['deleted', (reading) => deleteReading(diary.database, reading.id)],
  [
    'edited',
    (reading) =>
      storeReading(
        diary.database,
        { ...reading, valueMgDl: 333, source: 'manual', importBatchId: null },
        'mg/dL',
      ),
  ],
])('the original of an imported reading that was %s', (_change, changeReading) => {
  let reading;

  beforeEach(async () => {
    await importExport('2025-06-20');
    reading = await findFirstReadingFrom(diary.database, new Date('2025-06-15'));
    await changeReading(reading);
  });

  it('is not new in the same file', async () => {
    expect((await createDraft(diary, '2025-06-20')).counts.newCount).toBe(0);
  });

  it('is not stored from an overlapping export', async () => {
    const { newCount } = await importExport('2025-06-21');

    expect(newCount).toBe(288);
    expect(await listImportBatches(diary.database)).toMatchObject([
      { readingCount: 288 },
      { readingCount: 4999 },
    ]);
  });

  it('is imported again after its import is undone', async () => {
    await deleteImportBatch(diary.database, reading.importBatchId);

    expect((await importExport('2025-06-20')).newCount).toBe(5000);
  });
});

it('keeps nothing of an import that stops halfway', async () => {
  const draft = await createDraft(diary, '2025-06-20');
  const abortHalfway = async (progress) => {
    if (progress > 0.5) throw new Error('aborted');
  };

  await expect(storeImportDraft(diary, draft, randomUUID(), abortHalfway)).rejects.toThrow(
    'aborted',
  );

  expect((await createDraft(diary, '2025-06-20')).counts.newCount).toBe(5000);
  expect(await listImportBatches(diary.database)).toEqual([]);
  expect(await getProfile(diary.database)).toMatchObject({ importTimeZone: null });
});

it('reports the progress of reading in steps under 10%', async () => {
  const progressValues = [0];

  await createDraft(diary, '2025-06-20', async (progress) => void progressValues.push(progress));

  const steps = progressValues.slice(1).map((progress, index) => progress - progressValues[index]);
  expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...steps)).toBeLessThan(0.1);
  expect(progressValues.at(-1)).toBe(1);
});
