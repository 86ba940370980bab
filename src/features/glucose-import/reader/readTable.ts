import { scaleCheckpoint } from './checkpoints';
import { listDateOrderOptions, selectDateOrder } from './dateOrder';
import { ImportError } from './ImportError';
import { collectMeasurements } from './measurements';
import { buildSamples } from './samples';
import type { Table } from './table';
import { findTimeLayout, listTimeColumns } from './timeColumns';
import type { Checkpoint, ImportChoices, ReadResult } from './types';
import { resolveUnits } from './units';
import { findValueColumns } from './valueColumns';

const PARSING_PROGRESS_SHARE = 0.7;

/**
 * Reads the glucose readings in `table`. Whatever is ambiguous and not in `choices` is listed in
 * the result's `requiredChoices`. Throws `ImportError` if the file cannot be read safely.
 */
export async function readTable(
  table: Table,
  choices: ImportChoices,
  now: Date,
  checkpoint: Checkpoint = async () => undefined,
): Promise<ReadResult> {
  const timeLayout = findTimeLayout(table.columns, choices.timeColumns);
  const timeColumns = timeLayout ? listTimeColumns(timeLayout) : [];
  const valueColumns = choices.valueColumns
    ? table.columns.filter((column) => choices.valueColumns?.includes(column.index))
    : findValueColumns(table, timeColumns);
  const result: ReadResult = {
    timeColumns,
    valueColumns,
    units: [],
    dateOrderOptions: [],
    dateOrder: null,
    usesTimeZone: false,
    requiredChoices: [],
    samples: [],
    skippedRows: {},
  };
  if (!timeLayout) result.requiredChoices.push('timeColumns');
  if (valueColumns.length === 0) result.requiredChoices.push('valueColumns');
  if (!timeLayout || valueColumns.length === 0) return result;

  const parsingCheckpoint = scaleCheckpoint(checkpoint, 0, PARSING_PROGRESS_SHARE);
  const content = await collectMeasurements(table, timeLayout, valueColumns, parsingCheckpoint);
  const measurements = content.seriesList.flat();
  result.usesTimeZone = measurements.some(({ time }) => time.zone === null);
  result.dateOrderOptions = listDateOrderOptions(measurements, table.format);
  await checkpoint(PARSING_PROGRESS_SHARE);

  const dateOrder = selectDateOrder(result.dateOrderOptions, choices.dateOrder);
  const units = resolveUnits(measurements, choices.unit ?? table.format.unit);
  result.dateOrder = dateOrder;
  result.units = [...new Set(units?.values())];
  // Values in mg/dL are whole numbers, so the cell after one is not its fraction.
  if (content.ambiguousDecimalText && result.units.some((unit) => unit !== 'mg/dL')) {
    throw new ImportError('splitDecimal', content.ambiguousDecimalText);
  }
  if (!units) result.requiredChoices.push('unit');
  if (!dateOrder) result.requiredChoices.push('dateOrder');
  if (!units || !dateOrder) return result;

  const { timeZone, deviceKind } = choices;
  const samples = await buildSamples(
    content,
    { format: table.format, dateOrder, units, timeZone, deviceKind, now },
    scaleCheckpoint(checkpoint, PARSING_PROGRESS_SHARE, 1),
  );
  return { ...result, samples, skippedRows: content.skippedRows };
}
