import { parseChunks } from './csvChunks';
import { ImportError } from './ImportError';
import { createEffectParser, createTimeParser, createValueParser, getCell } from './rowParsers';
import { recordSkippedRow } from './skippedRows';
import { createSplitDecimalDetector } from './splitDecimals';
import type { Table } from './table';
import { listTimeColumns, type TimeLayout } from './timeColumns';
import type { Checkpoint, Column, DeviceKind, Measurement, SkippedRows } from './types';
import { getColumnDeviceKind, isGlucoseName } from './valueColumns';
import { normalizeLabel } from './vocabulary';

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
  /** Text such as "11,8" that could be one glucose value or two cells. */
  ambiguousDecimalText: string | undefined;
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

/** Parses every row below the header. Each data row gives measurements or is counted as skipped. */
export async function collectMeasurements(
  table: Table,
  timeLayout: TimeLayout,
  valueColumns: Column[],
  checkpoint: Checkpoint,
): Promise<TableContent> {
  const parseRowTime = createTimeParser(table, timeLayout);
  const parseRowEffects = createEffectParser(table);
  const splitDecimalDetector = createSplitDecimalDetector(table);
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
    if (hasValue && !isSetting && !parseRowEffects(row).isIgnored) {
      skipInvalidRow('invalidTime', timeText);
    } else {
      recordSkippedRow(skippedRows, 'notGlucose');
    }
  }

  function readRow(row: string[]): void {
    const time = parseRowTime(row);
    if (!time) return readUntimedRow(row);
    const { isIgnored, flag, deviceKind: rowKind = table.format.deviceKind } = parseRowEffects(row);
    if (isIgnored) return recordSkippedRow(skippedRows, 'notGlucose');

    let hasValue = false;
    for (const { column, deviceKind, parseRowValue, measurements } of activeSeries) {
      const value = parseRowValue(row);
      if (value === 'absent') continue;
      hasValue = true;
      splitDecimalDetector.checkRow(row, column);
      if (value === 'invalid') {
        skipInvalidRow('invalidValue', getCell(row, column));
        continue;
      }
      measurements.push({
        time,
        value: flag ? { ...value, flag } : value,
        deviceKind: deviceKind ?? rowKind ?? null,
      });
    }
    if (hasValue) return;

    const sensorSeries = activeSeries.find((series) => series.deviceKind === 'sensor');
    if (sensorSeries && flag) {
      const value = { amount: null, unit: null, flag };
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
  return {
    seriesList: allSeries.map((series) => series.measurements),
    skippedRows,
    ambiguousDecimalText: splitDecimalDetector.getAmbiguousText(),
  };
}
