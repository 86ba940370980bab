import { getTimezone } from 'countries-and-timezones';

import { isDateCell, splitDateTime, UNIX_TIME } from './dateCells';
import { parseTime, parseUtcOffsetMs } from './timeCells';
import type { Column } from './types';
import { isNumberCell } from './valueCells';
import { OTHER_TIME_NAME, PLAIN_TIME_NAME, TIME_NAME } from './vocabulary';

const UTC_LABEL = /(?:^|[^a-z])(?:utc|gmt|zulu)(?![a-z])\s*([-+−][\d:]+)?/i;
const ZONE_NAME = /^(time ?zone|tz|(utc|gmt) offset)\b/;
/** Also matches other columns, such as "Target zone". */
const POSSIBLE_ZONE_NAME = /zone$|offset$/;
const MERIDIEM = /^[ap]\.?m\.?$/i;

export interface TimeLayout {
  dateColumn: Column;
  /** Undefined if the date column also holds the time of day. */
  timeColumn?: Column;
  /** Holds AM or PM. */
  meridiemColumn?: Column;
  /** Holds a UTC offset or an IANA name. */
  zoneColumn?: Column;
  /** The date is written only in the first row of each day. */
  hasDatePerDay: boolean;
  /** The offset that a label such as "Zulu Time" states for every row. */
  utcOffsetMs: number | null;
}

function getLabelOffsetMs(column: Column | undefined): number | null {
  const match = UTC_LABEL.exec(`${column?.label} ${column?.name}`);
  return match ? parseUtcOffsetMs(match[1] ?? 'Z') : null;
}

function hasMostlyCells(column: Column, isMatch: (cell: string) => boolean): boolean {
  const cells = column.leadingCells.filter(Boolean);
  return cells.filter(isMatch).length > cells.length / 2;
}

/** Returns the columns with more than half as many matching cells as the column with the most. */
function filterByCells(columns: Column[], isMatch: (cell: string) => boolean): Column[] {
  const counts = columns.map(
    (column) => column.leadingCells.filter(Boolean).filter(isMatch).length,
  );
  const maxCount = Math.max(...counts);
  return columns.filter((_, index) => (counts[index] ?? 0) > maxCount / 2);
}

/** Applies each preference that some column meets. Returns undefined if different columns remain. */
function selectColumn(
  columns: Column[],
  preferences: ((column: Column) => boolean)[],
): Column | undefined {
  const [column, ...otherColumns] = preferences.reduce(
    (remaining, isPreferred) =>
      remaining.some(isPreferred) ? remaining.filter(isPreferred) : remaining,
    columns,
  );
  const content = column?.leadingCells.join();
  return otherColumns.every((other) => other.leadingCells.join() === content) ? column : undefined;
}

const isReadingTime = (column: Column): boolean => !OTHER_TIME_NAME.test(column.name);
/** "Steps per day" and "BG at bedtime" can hold 1930 and 7.25. */
const isQuantity = (column: Column): boolean =>
  column.name.includes(' ') && hasMostlyCells(column, isNumberCell);
const hasPlainName = (column: Column): boolean => PLAIN_TIME_NAME.test(column.name);
const hasUnixTimes = (column: Column): boolean =>
  column.leadingCells.some((cell) => UNIX_TIME.test(cell));

/** Midnight does not count, because spreadsheets append it to plain dates. */
function hasTimesOfDay(column: Column): boolean {
  return column.leadingCells.some((cell) => parseTime(splitDateTime(cell).timeText)?.timeOfDayMs);
}

function hasUtcOffsets(column: Column): boolean {
  return (
    getLabelOffsetMs(column) !== null ||
    column.leadingCells.some(
      (cell) => typeof parseTime(splitDateTime(cell).timeText)?.utcOffsetMs === 'number',
    )
  );
}

/** Spreadsheets round a Unix time to six digits, and can write 06:00 as 0.25 or 7.30 as 7.3. */
function hasCorruptNumbers(column: Column): boolean {
  return (
    hasMostlyCells(column, (cell) => /^\d{6}0{7}$/.test(cell)) ||
    hasMostlyCells(column, (cell) => /^0[.,]\d+$/.test(cell)) ||
    (hasMostlyCells(column, isNumberCell) &&
      column.leadingCells.some((cell) => /^\d\d?[.,]\d$/.test(cell)))
  );
}

function hasDatePerDay({ leadingCells: dateCells }: Column, timeColumn: Column): boolean {
  const dates = dateCells.filter(isDateCell);
  const undatedTimes = timeColumn.leadingCells.filter((cell, index) => cell && !dateCells[index]);
  return (
    undatedTimes.length >= Math.max(2, dates.length / 2) && new Set(dates).size === dates.length
  );
}

function isZoneColumn(column: Column): boolean {
  const isZoneCell = (cell: string): boolean =>
    cell.includes('/')
      ? getTimezone(cell) !== null
      : POSSIBLE_ZONE_NAME.test(column.name) &&
        isNaN(Number(cell)) &&
        parseUtcOffsetMs(cell) !== null;
  return ZONE_NAME.test(column.name) || hasMostlyCells(column, isZoneCell);
}

/**
 * Finds each reading's time among `chosenIndexes`, or among all columns if that is undefined.
 * Returns null if a date or a time of day is missing, or if several columns fit equally well.
 */
export function findTimeLayout(allColumns: Column[], chosenIndexes?: number[]): TimeLayout | null {
  const columns = allColumns.filter((column) => chosenIndexes?.includes(column.index) ?? true);
  // Numbers such as 7.30 and 45730 are times only where a name or the user says so.
  const candidates = columns
    .filter((column) => !hasCorruptNumbers(column))
    .filter(
      (column) =>
        chosenIndexes || TIME_NAME.test(column.name) || !column.leadingCells.some(isNumberCell),
    );

  const timeCandidates = filterByCells(
    candidates.filter((column) => chosenIndexes || (isReadingTime(column) && !isQuantity(column))),
    (cell) => parseTime(cell) !== null,
  );
  // Beside "Date" and "Time", a form's "Timestamp" is the time of entry.
  const hasPlainTimeColumn = timeCandidates.some((column) => column.name === 'time');
  const dateColumn = selectColumn(filterByCells(candidates, isDateCell), [
    isReadingTime,
    hasUtcOffsets,
    (column) => hasTimesOfDay(column) !== hasPlainTimeColumn,
    hasUnixTimes,
    hasPlainName,
  ]);
  if (!dateColumn) return null;

  const timeColumn = hasTimesOfDay(dateColumn)
    ? undefined
    : selectColumn(
        timeCandidates.filter((column) => column !== dateColumn),
        [(column) => getLabelOffsetMs(column) === getLabelOffsetMs(dateColumn), hasPlainName],
      );
  if (!timeColumn && !hasTimesOfDay(dateColumn)) {
    const hasMidnight = dateColumn.leadingCells.some((cell) => splitDateTime(cell).timeText);
    const hasOtherTimes = columns.some(
      (column) =>
        column !== dateColumn && (column.name === 'time' || timeCandidates.includes(column)),
    );
    if (!hasMidnight || hasOtherTimes) return null;
  }
  const isZoned = hasUtcOffsets(timeColumn ?? dateColumn);
  return {
    dateColumn,
    timeColumn,
    meridiemColumn: columns.find((column) => hasMostlyCells(column, (cell) => MERIDIEM.test(cell))),
    zoneColumn: isZoned ? undefined : columns.find(isZoneColumn),
    hasDatePerDay: timeColumn !== undefined && hasDatePerDay(dateColumn, timeColumn),
    utcOffsetMs: getLabelOffsetMs(timeColumn) ?? getLabelOffsetMs(dateColumn),
  };
}

export function listTimeColumns(layout: TimeLayout): Column[] {
  const { dateColumn, timeColumn, meridiemColumn, zoneColumn } = layout;
  return [dateColumn, timeColumn, meridiemColumn, zoneColumn].filter(
    (column) => column !== undefined,
  );
}
