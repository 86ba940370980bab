import { parseDate, splitDateTime } from './dateCells';
import { COMMON_ROW_RULES, type RowEffect } from './formats';
import { memoizeParser } from './memoize';
import type { Table } from './table';
import { parseTime } from './timeCells';
import type { TimeLayout } from './timeColumns';
import type { Column, ParsedValue, RowTime } from './types';
import { parseValue } from './valueCells';
import { findUnitColumn, getColumnUnit } from './valueColumns';
import { normalizeLabel, parseUnit } from './vocabulary';

export type RowParser<Result> = (row: string[]) => Result;

export function getCell(row: string[], column: Column | undefined): string {
  return column ? (row[column.index]?.trim() ?? '') : '';
}

export function createTimeParser(table: Table, layout: TimeLayout): RowParser<RowTime | null> {
  const parseCachedDate = memoizeParser(parseDate);
  const parseCachedTime = memoizeParser(parseTime);
  const counterColumn = table.columns.find(({ name }) => table.format.counterColumn?.test(name));

  return (row) => {
    const dateTime = splitDateTime(getCell(row, layout.dateColumn));
    let timeText = layout.timeColumn ? getCell(row, layout.timeColumn) : dateTime.timeText;
    for (const column of layout.suffixColumns) timeText += ` ${getCell(row, column)}`;
    const date = parseCachedDate(dateTime.dateText);
    const time = parseCachedTime(timeText);
    if (!date || !time) return null;
    return {
      date,
      timeOfDayMs: time.timeOfDayMs,
      utcOffsetMs: time.utcOffsetMs ?? layout.utcOffsetMs,
      counterSeconds: counterColumn ? parseCounter(getCell(row, counterColumn)) : null,
    };
  };
}

/** Parses a whole number, which a spreadsheet may have saved with thousands separators. */
function parseCounter(cell: string): number | null {
  return Number(/^\d{1,3}(\D\d{3})+$/.test(cell) ? cell.replace(/\D/g, '') : cell) || null;
}

/** The parser returns "absent" if the cell is empty or its row has a unit of another quantity. */
export function createValueParser(
  { columns, format }: Table,
  column: Column,
): RowParser<ParsedValue | 'absent' | 'invalid'> {
  const columnUnit = getColumnUnit(column) ?? format.unit ?? null;
  const unitColumn = columnUnit ? undefined : findUnitColumn(columns, column);
  const parseCachedUnit = memoizeParser(parseUnit);
  const parseCachedValue = memoizeParser((cell): ParsedValue | null => {
    const value = parseValue(cell);
    const flag = format.flagsByAmount?.[value?.amount ?? NaN];
    if (flag) return { amount: null, unit: columnUnit, flag };
    return value && { ...value, unit: value.unit ?? columnUnit };
  });

  return (row) => {
    const cell = getCell(row, column);
    if (cell === '') return 'absent';
    const value = parseCachedValue(cell);
    const unitCell = getCell(row, unitColumn);
    if (unitCell === '') return value ?? 'invalid';
    const unit = parseCachedUnit(unitCell);
    if (unit === null) return 'absent';
    return value ? { ...value, unit: value.unit ?? unit } : 'invalid';
  };
}

/** The parser returns the effect of the first matching rule. A rule that ignores the row wins. */
export function createEffectParser({ columns, format }: Table): RowParser<RowEffect | null> {
  const rules = [...(format.rowRules ?? []), ...COMMON_ROW_RULES];
  const ruledColumns = columns.flatMap((column) => {
    const columnRules = rules.filter((rule) => rule.column.test(column.name));
    const findEffect = memoizeParser((cell) => {
      const text = normalizeLabel(cell);
      return columnRules.find((rule) => text !== '' && rule.cell.test(text))?.effect ?? null;
    });
    return columnRules.length > 0 ? [{ column, findEffect }] : [];
  });

  return (row) => {
    let rowEffect: RowEffect | null = null;
    for (const { column, findEffect } of ruledColumns) {
      const effect = findEffect(getCell(row, column));
      if (effect === 'ignore') return effect;
      rowEffect ??= effect;
    }
    return rowEffect;
  };
}
