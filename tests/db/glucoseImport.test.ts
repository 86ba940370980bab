import { randomUUID } from 'node:crypto';

import { listImportBatches } from '@/db/importBatchRepository';
import { getProfile } from '@/db/profileRepository';
import { createImportDraft, storeImportDraft } from '@/features/glucose-import/importDraft';
import { detectTable } from '@/features/glucose-import/reader/table';

import { buildGlucoseExport, EXPORT_LAYOUTS } from '../../dev/sample/sampleGlucoseExport';
import { createTestServices } from '../support/createTestServices';
import { openTestDiary } from '../support/openTestDiary';

const ignoreProgress = async () => undefined;

async function createDraft({ database }, end, checkpoint = ignoreProgress) {
  const table = detectTable(buildGlucoseExport(EXPORT_LAYOUTS.LibreView, 5000, new Date(end)));
  const source = { fileName: `${end}.csv`, table, choices: { timeZone: 'Asia/Tokyo' } };
  return createImportDraft(database, source, checkpoint);
}

let diary;

beforeEach(async () => {
  diary = await openTestDiary(createTestServices());
});

it('stores only the new day of an overlapping export', async () => {
  for (const end of ['2025-06-20', '2025-06-21']) {
    await storeImportDraft(diary, await createDraft(diary, end), randomUUID(), ignoreProgress);
  }

  expect(await listImportBatches(diary.database)).toMatchObject([
    { fileName: '2025-06-21.csv', readingCount: 288 },
    { fileName: '2025-06-20.csv', readingCount: 5000 },
  ]);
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
