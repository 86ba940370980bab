import { storeReading } from '@/db/readingRepository';
import { createImportDraft } from '@/features/glucose-import/importDraft';
import { detectTable } from '@/features/glucose-import/reader/table';
import { buildReportCsv } from '@/features/report/reportCsv';

import { buildTestMeal, buildTestReading } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { readText } from '../support/glucoseImportReader';
import { openTestDiary } from '../support/openTestDiary';
import { buildLowTreatment, buildTestReport } from '../support/reports';

const SAMPLES = [
  ['2027-01-07T07:00:00.000Z', 40, 'sensor', 'low'],
  ['2027-01-07T08:00:00.000Z', 40, 'meter', null],
  ['2027-01-07T09:00:00.000Z', 500, 'sensor', 'high'],
  ['2027-01-07T10:00:00.000Z', 600, 'meter', 'high'],
].map(([takenAt, valueMgDl, deviceKind, sensorLimitFlag]) => ({
  takenAt,
  valueMgDl,
  deviceKind,
  sensorLimitFlag,
}));

const buildCsv = (content) => buildReportCsv(buildTestReport(content));

it.each([0, 1, 100])('reads back the readings of a report with %i meals', async (mealCount) => {
  const meals = Array.from({ length: mealCount }, () => buildTestMeal());
  const csv = buildCsv({ meals, readings: SAMPLES.map(buildTestReading) });

  expect((await readText(csv, { timeZone: 'Asia/Tokyo' })).samples).toEqual(SAMPLES);
});

it('reads no glucose from notice, meal, food and low treatment rows', async () => {
  const meals = [
    buildTestMeal({ confidence: 'low', notes: '140 mg/dL' }),
    buildLowTreatment('2027-01-08T13:00'),
  ];

  const { samples, skippedRows } = await readText(buildCsv({ meals }));

  expect(samples).toEqual([]);
  expect(skippedRows).toEqual({ notGlucose: { count: 4 } });
});

it('counts the rounded copies of stored readings as duplicates', async () => {
  const { database } = await openTestDiary(createTestServices());
  const newReading = buildTestReading({ takenAt: '2027-01-07T07:00' });
  const storedReadings = [
    buildTestReading({ takenAt: '2027-01-07T08:00', valueMgDl: 100.8896 }),
    buildTestReading({ takenAt: '2027-01-07T09:00:12.845' }),
  ];
  for (const reading of storedReadings) await storeReading(database, reading, 'mg/dL');
  const table = detectTable(buildCsv({ readings: [newReading, ...storedReadings] }));
  const source = { fileName: 'report.csv', table, choices: { timeZone: 'UTC' } };

  const { counts } = await createImportDraft(database, source, async () => undefined);

  expect(counts).toMatchObject({ newCount: 1, skippedRows: { duplicate: { count: 2 } } });
});
