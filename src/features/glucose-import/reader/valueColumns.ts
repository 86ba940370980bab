import { MAX_GLUCOSE_MG_DL } from '@/domain/glucose';

import type { ExportFormat } from './formats';
import type { Table } from './table';
import type { Column, DeviceKind, FileUnit } from './types';
import { parseValue } from './valueCells';
import {
  findUnit,
  GENERIC_VALUE_NAME,
  GLUCOSE_NAME,
  METER_NAME,
  NOTE_NAME,
  OTHER_QUANTITY_NAME,
  parseUnit,
  SENSOR_NAME,
  TIME_NAME,
} from './vocabulary';

const isEmpty = (column: Column): boolean => !column.leadingCells.some(Boolean);
const hasValues = (column: Column): boolean => column.leadingCells.filter(Boolean).some(parseValue);

function isLocatedBy(column: Column, locator: RegExp | number): boolean {
  return typeof locator === 'number' ? column.index === locator : locator.test(column.name);
}

export function isGlucoseName(name: string): boolean {
  return (GLUCOSE_NAME.test(name) || findUnit(name) !== null) && !OTHER_QUANTITY_NAME.test(name);
}

export function getColumnDeviceKind(column: Column, format: ExportFormat): DeviceKind | null {
  const describedKind = format.valueColumns?.find(([locator]) => isLocatedBy(column, locator))?.[1];
  if (describedKind) return describedKind;
  const isSensor = SENSOR_NAME.test(column.name);
  if (isSensor === METER_NAME.test(column.name)) return null;
  return isSensor ? 'sensor' : 'meter';
}

/** Returns the unit in the column's name, or in a row of units below the header. */
export function getColumnUnit(column: Column): FileUnit | null {
  return findUnit(column.name) ?? parseUnit(column.leadingCells[0] ?? '');
}

/** Returns the nearest column that holds a unit for each row of `valueColumn`. */
export function findUnitColumn(columns: Column[], valueColumn: Column): Column | undefined {
  const { index } = valueColumn;
  return [...columns.slice(index + 1), ...columns.slice(0, index).reverse()].find(
    (column) =>
      !OTHER_QUANTITY_NAME.test(column.name) &&
      !NOTE_NAME.test(column.name) &&
      ([...new Set(column.leadingCells)].some(parseUnit) ||
        (isEmpty(valueColumn) && /^units?$/.test(column.name))),
  );
}

function hasAmounts(column: Column): boolean {
  return column.leadingCells.some((cell) => {
    const amount = cell && parseValue(cell)?.amount;
    return typeof amount === 'number' && amount <= MAX_GLUCOSE_MG_DL;
  });
}

/** Whether `column` has a cell in every row in which `otherColumn` has one. */
function coversRows(column: Column, otherColumn: Column): boolean {
  return otherColumn.leadingCells.every((cell, rowIndex) => !cell || column.leadingCells[rowIndex]);
}

/** In "Breakfast time, Breakfast BG, Lunch time, Lunch BG", each value has its own time. */
function hasSeparateTimes(columns: Column[], table: Table): boolean {
  const timeColumns = table.columns.filter(
    (column) => !columns.includes(column) && TIME_NAME.test(column.name) && !isEmpty(column),
  );
  const precedingCounts = columns.map(
    ({ index }) => timeColumns.filter((timeColumn) => timeColumn.index < index).length,
  );
  return table.format.productName === null && new Set(precedingCounts).size > 1;
}

/** Returns all of `columns` if they hold separate readings, one if they repeat it, or else none. */
function selectDistinctColumns(columns: Column[], table: Table): Column[] {
  const [firstColumn] = columns;
  if (!firstColumn || columns.length === 1) return columns;
  if (hasSeparateTimes(columns, table)) return [];

  const hasSharedRow = firstColumn.leadingCells.some(
    (_, rowIndex) => columns.filter((column) => column.leadingCells[rowIndex]).length > 1,
  );
  const namesWithoutUnit = columns.map((column) => column.name.replace(/ ?(mg|mmol).*/, ''));
  if (hasSharedRow && new Set(namesWithoutUnit).size === 1) {
    if (new Set(columns.map(getColumnUnit)).size < columns.length) return [];
    return columns
      .filter((column) => columns.every((other) => coversRows(column, other)))
      .slice(0, 1);
  }
  const areDistinct = columns.every(
    (column) => getColumnDeviceKind(column, table.format) || !(hasSharedRow || isEmpty(column)),
  );
  return areDistinct ? columns : [];
}

/** Prefers glucose names to generic ones, and columns with values in the first rows to empty ones. */
function findNamedColumns(columns: Column[]): Column[] {
  const namedColumns = columns.filter(
    ({ name }) => isGlucoseName(name) || GENERIC_VALUE_NAME.test(name),
  );
  const numericColumns = namedColumns.filter(hasAmounts);
  // Beside "Reading", "Sugars" could be a nutrient, so it gets no preference.
  if (numericColumns.some(({ name }) => /^(total )?sugars?$/.test(name))) return numericColumns;

  // "Low" or "High" beside a number describes that number.
  const isDescription = (column: Column): boolean =>
    !hasAmounts(column) && numericColumns.some((other) => coversRows(other, column));
  const glucoseColumns = namedColumns
    .filter((column) => isGlucoseName(column.name))
    .filter((column) => isEmpty(column) || (hasValues(column) && !isDescription(column)));
  if (glucoseColumns.some((column) => hasValues(column) || getColumnUnit(column)))
    return glucoseColumns;
  return numericColumns.length > 0 ? numericColumns : namedColumns.filter(isEmpty);
}

/** Returns the columns that hold glucose, or none if the user has to choose. */
export function findValueColumns(table: Table, timeColumns: Column[]): Column[] {
  const { columns, format } = table;
  if (format.valueColumns) {
    return format.valueColumns.flatMap(
      ([locator]) => columns.find((column) => isLocatedBy(column, locator)) ?? [],
    );
  }
  const candidates = columns.filter((column) => !timeColumns.includes(column));
  const namedColumns = findNamedColumns(candidates);
  if (namedColumns.length > 0) return selectDistinctColumns(namedColumns, table);
  const numericColumns = candidates.filter(hasAmounts);
  return numericColumns.length === 1 ? numericColumns.filter((column) => !column.label) : [];
}
