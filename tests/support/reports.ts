import { parse } from 'papaparse';

import { LOW_TREATMENT_FIELDS } from '@/domain/mealType';
import { getPeriodRange } from '@/features/period/period';
import { buildReport } from '@/features/report/report';

import { buildTestMeal, NOW } from './builders';

/** A report of the `dayCount` days up to `NOW`. `meals` and `readings` are sorted oldest first. */
export function buildTestReport({ meals = [], readings = [], unit = 'mg/dL', dayCount = 7 }) {
  const now = new Date(NOW);
  const range = getPeriodRange({ kind: 'preset', dayCount }, now);
  return buildReport(meals, readings, { range, unit, now });
}

/** 15 g of quick carbs. */
export function buildLowTreatment(eatenAt) {
  return buildTestMeal({ eatenAt, items: [], overrideCarbsG: 15, ...LOW_TREATMENT_FIELDS });
}

/** Returns each row as an object without its empty cells. Throws if a row has the wrong length. */
export function parseCsvRows(csv) {
  const { data, errors } = parse(csv, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  });
  if (errors.length > 0) throw new Error(`Invalid CSV: ${errors[0].message}`);
  return data.map((row) =>
    Object.fromEntries(Object.entries(row).filter(([, cell]) => cell !== '')),
  );
}

export async function readCachedText({ cacheFiles }, uri) {
  return Buffer.from(await cacheFiles.readFile(uri.replace(cacheFiles.getUri(''), ''))).toString();
}
