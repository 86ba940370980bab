import { parseChunks } from './csvChunks';
import { ImportError } from './ImportError';
import { createEffectParser, createTimeParser, createValueParser, getCell } from './rowParsers';
import { recordSkippedRow } from './skippedRows';
import type { Table } from './table';
import { listTimeColumns, type TimeLayout } from './timeColumns';
import type { Checkpoint, Column, DeviceKind, Measurement, SkippedRows } from './types';
import { MAX_MMOL_L } from './units';
import { getColumnDeviceKind, isGlucoseName } from './valueColumns';
import { normalizeLabel, NOTE_NAME } from './vocabulary';

const LATER_HEADER_NAME = /date ?time$|^(date|timestamp)$/;
const SECTION_LINE = /^-{5}/;

/** One value column below one header. */
interface Series {
  column: Column;
  deviceKind: DeviceKind | null;
  parseRowValue: ReturnType<typeof createValueParser>;
  measurements: Measurement[];
}

export interface TableContent {
  /** The measurements of each value column, in file order. */
  seriesList: Measurement[][];
  skippedRows: SkippedRows;
}

function createSeries(table: Table, column: Column): Series {
  return {
    column,
    deviceKind: getColumnDeviceKind(column, table.format),
    parseRowValue: createValueParser(table, column),
    measurements: [],
  };
}

/** If `row` is a header, returns those of `valueColumns` that still hold glucose below it. */
function parseLaterHeader(
  row: string[],
  dateColumn: Column,
  valueColumns: Column[],
): Column[] | null {
  if (row.some((cell) => /^\s*\d/.test(cell))) return null;
  const names = row.map(normalizeLabel);
  const filledNames = names.filter(Boolean);
  const isHeader = filledNames.some(
    (name) => name === dateColumn.name || LATER_HEADER_NAME.test(name),
  );
  if (!isHeader || filledNames.length < 2) return null;
  const isSameLayout = !dateColumn.name || names[dateColumn.index] === dateColumn.name;
  return valueColumns.flatMap((column) => {
    const name = names[column.index] ?? '';
    if (name === column.name) return [column];
    if (filledNames.includes(column.name))
      return [{ ...column, index: names.indexOf(column.name) }];
    return isSameLayout && isGlucoseName(name) ? [{ ...column, name }] : [];
  });
}

/** Throws if an unquoted "11,8" has become two cells, either of which would be read as the value. */
function assertUnsplitValue(table: Table, row: string[], { index }: Column): void {
  if (table.delimiter !== ',' || !/^ ?\d\d?$/.test(row[index] ?? '')) return;
  const hasExtraCell = row.length > table.headerCellCount;
  const isMmolBeforeNote =
    Number(row[index]) < MAX_MMOL_L && NOTE_NAME.test(table.columns[index + 1]?.name ?? '');
  const splitText = [
    hasExtraCell || isMmolBeforeNote ? `${row[index]},${row[index + 1]}` : '',
    hasExtraCell ? `${row[index - 1]},${row[index]}` : '',
  ].find((text) => /^ ?\d+,\d\d?$/.test(text));
  if (splitText) throw new ImportError('splitDecimal', splitText.trim());
}

/** Parses every row below the header. Each data row gives measurements or is counted as skipped. */
export async function collectMeasurements(
  table: Table,
  timeLayout: TimeLayout,
  valueColumns: Column[],
  checkpoint: Checkpoint,
): Promise<TableContent> {
  const parseRowTime = createTimeParser(table, timeLayout);
  const parseRowEffect = createEffectParser(table);
  const skippedRows: SkippedRows = {};
  let activeSeries = valueColumns.map((column) => createSeries(table, column));
  const allSeries = [...activeSeries];

  function skipInvalidRow(reason: 'invalidTime' | 'invalidValue', cell: string): void {
    // Otherwise every "Låg" of a file in a legacy encoding would be dropped.
    if (cell.includes('\ufffd')) throw new ImportError('notUtf8');
    recordSkippedRow(skippedRows, reason, cell);
  }

  function readUntimedRow(row: string[]): void {
    if (SECTION_LINE.test(row[0] ?? '')) return;
    const laterColumns = parseLaterHeader(row, timeLayout.dateColumn, valueColumns);
    if (laterColumns) {
      activeSeries = laterColumns.map((column) => createSeries(table, column));
      allSeries.push(...activeSeries);
      return;
    }
    const timeCells = listTimeColumns(timeLayout).map((column) => getCell(row, column));
    const timeText = timeCells.join(' ').trim();
    const isSetting = table.format.hasUntimedSettings && timeText === '';
    const hasValue = activeSeries.some((series) => series.parseRowValue(row) !== 'absent');
    if (hasValue && !isSetting && parseRowEffect(row) !== 'ignore') {
      skipInvalidRow('invalidTime', timeText);
    } else {
      recordSkippedRow(skippedRows, 'notGlucose');
    }
  }

  function readRow(row: string[]): void {
    const time = parseRowTime(row);
    if (!time) return readUntimedRow(row);
    const effect = parseRowEffect(row);
    if (effect === 'ignore') return recordSkippedRow(skippedRows, 'notGlucose');

    const rowKind = effect === 'sensor' || effect === 'meter' ? effect : table.format.deviceKind;
    let hasValue = false;
    for (const { column, deviceKind, parseRowValue, measurements } of activeSeries) {
      const value = parseRowValue(row);
      if (value === 'absent') continue;
      hasValue = true;
      assertUnsplitValue(table, row, column);
      if (value === 'invalid') skipInvalidRow('invalidValue', getCell(row, column));
      else measurements.push({ time, value, deviceKind: deviceKind ?? rowKind ?? null });
    }
    if (hasValue) return;

    const sensorSeries = activeSeries.find((series) => series.deviceKind === 'sensor');
    if (sensorSeries && (effect === 'low' || effect === 'high')) {
      const value = { amount: null, unit: null, flag: effect };
      sensorSeries.measurements.push({ time, value, deviceKind: 'sensor' });
    } else {
      recordSkippedRow(skippedRows, 'notGlucose');
    }
  }

  let remainingPreambleCount = table.preambleRowCount;
  for (const { rows, endIndex } of parseChunks(table.text, table.delimiter)) {
    rows.slice(remainingPreambleCount).forEach(readRow);
    remainingPreambleCount = Math.max(0, remainingPreambleCount - rows.length);
    await checkpoint(endIndex / table.text.length);
  }
  return { seriesList: allSeries.map((series) => series.measurements), skippedRows };
}
