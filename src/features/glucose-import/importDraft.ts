import type { Database } from '@/db/database';
import { countDuplicateSamples, insertImportBatch } from '@/db/importBatchRepository';
import type { Diary } from '@/providers/diary';

import { formatFileKind, formatSampleSpan } from './choiceLabels';
import { scaleCheckpoint } from './reader/checkpoints';
import { readTable } from './reader/readTable';
import { addDuplicates, countSkippedRows } from './reader/skippedRows';
import type { Table } from './reader/table';
import type { Checkpoint, ImportChoices, ReadResult, SkippedRows } from './reader/types';
import { restoreRoundedSamples } from './roundedSamples';

const READING_PROGRESS_SHARE = 0.85;

export interface ImportSource {
  fileName: string;
  table: Table;
  choices: ImportChoices;
}

/** Here, duplicates include the readings that the diary already has. */
export interface ImportCounts {
  newCount: number;
  skippedRows: SkippedRows;
}

/** A file that has been read but not stored. */
export interface ImportDraft extends ImportSource {
  result: ReadResult;
  counts: ImportCounts;
}

function buildCounts({ samples, skippedRows }: ReadResult, newCount: number): ImportCounts {
  return { newCount, skippedRows: addDuplicates(skippedRows, samples.length - newCount) };
}

export async function createImportDraft(
  database: Database,
  source: ImportSource,
  checkpoint: Checkpoint,
): Promise<ImportDraft> {
  const result = await readTable(
    source.table,
    source.choices,
    new Date(),
    scaleCheckpoint(checkpoint, 0, READING_PROGRESS_SHARE),
  );
  if (source.table.format.hasRoundedReadings) {
    result.samples = await restoreRoundedSamples(database, result.samples, () =>
      checkpoint(READING_PROGRESS_SHARE),
    );
  }
  const duplicateCount = await countDuplicateSamples(
    database,
    result.samples,
    scaleCheckpoint(checkpoint, READING_PROGRESS_SHARE, 1),
  );
  return { ...source, result, counts: buildCounts(result, result.samples.length - duplicateCount) };
}

/** Stores all of the draft's new readings or, if the write or `checkpoint` rejects, none. */
export async function storeImportDraft(
  { database, userId }: Diary,
  { table, choices, result }: ImportDraft,
  batchId: string,
  checkpoint: Checkpoint,
): Promise<ImportCounts> {
  const { samples, skippedRows, usesTimeZone } = result;
  const batch = {
    id: batchId,
    // The real file name often contains the person's name.
    fileName: `${formatFileKind(table.format)}, ${formatSampleSpan(samples)}`,
    rowCount: samples.length + countSkippedRows(skippedRows),
    importedAt: new Date().toISOString(),
  };
  const timeZone = usesTimeZone ? choices.timeZone : null;
  const newImport = { batch, userId, samples, timeZone };
  return buildCounts(result, await insertImportBatch(database, newImport, checkpoint));
}
