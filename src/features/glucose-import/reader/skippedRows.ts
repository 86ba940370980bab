import { sumValues } from '@/domain/numbers';
import { truncateText } from '@/domain/text';

import type { SkippedRows, SkipReason } from './types';

const MAX_EXAMPLE_LENGTH = 40;

export function recordSkippedRow(skippedRows: SkippedRows, reason: SkipReason, cell = ''): void {
  const entry = (skippedRows[reason] ??= { count: 0 });
  entry.count += 1;
  if (cell) entry.exampleCell ??= truncateText(cell, MAX_EXAMPLE_LENGTH);
}

/** Returns a copy of `skippedRows` with `duplicateCount` more duplicates. */
export function addDuplicates(skippedRows: SkippedRows, duplicateCount: number): SkippedRows {
  const count = (skippedRows.duplicate?.count ?? 0) + duplicateCount;
  return count === 0 ? skippedRows : { ...skippedRows, duplicate: { count } };
}

export function countSkippedRows(skippedRows: SkippedRows): number {
  return sumValues(Object.values(skippedRows).map((entry) => entry.count));
}
