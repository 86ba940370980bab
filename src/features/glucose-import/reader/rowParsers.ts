import { memoize } from '@/utils/memoize';

import { parseDate, splitDateTime } from './dateCells';
import { COMMON_ROW_RULES } from './rowRules';
import type { Table } from './table';
import { parseTime } from './timeCells';
import type { TimeLayout } from './timeColumns';
import { parseZone } from './timeZones';
import type { Column, DeviceKind, LimitFlag, ParsedDate, ParsedValue, RowTime } from './types';
import { parseValue } from './valueCells';
import { findUnitColumn, getColumnUnit } from './valueColumns';
import { GLUCOSE_NAME, normalizeLabel, parseUnit } from './vocabulary';

const MISSING_VALUE = /^([-–—]+|n\/?a|null)$/i;

type RowParser<Result> = (row: string[]) => Result;

interface RowEffects {
  isIgnored: boolean;
  deviceKind?: DeviceKind;
  flag?: LimitFlag;
}

export function getCell(row: string[], column: Column | undefined): string {
  return column ? (row[column.index]?.trim() ?? '') : '';
}

export function createTimeParser(table: Table, layout: TimeLayout): RowParser<RowTime | null> {
  const parseCachedDate = memoize(parseDate);
  const parseCachedTime = memoize(parseTime);
  const parseCachedZone = memoize(parseZone);
  const counterColumn = table.columns.find(({ name }) => table.format.counterColumn?.test(name));
  let date: ParsedDate | null = null;
  let previousTimeMs = 0;

  return (row) => {
    const dateTime = splitDateTime(getCell(row, layout.dateColumn));
    let timeText = layout.timeColumn ? getCell(row, layout.timeColumn) : dateTime.timeText;
    if (layout.meridiemColumn) timeText += ` ${getCell(row, layout.meridiemColumn)}`;
    const time = parseCachedTime(timeText);
    const isSameDay = layout.hasDatePerDay && dateTime.dateText === '';
    if (!isSameDay) {
      date = parseCachedDate(dateTime.dateText);
      previousTimeMs = 0;
    }
    // An earlier time without a date could be after midnight.
    if (time && time.timeOfDayMs < previousTimeMs) date = null;
    if (!date || !time) return null;
    previousTimeMs = time.timeOfDayMs;

    const zoneCell = getCell(row, layout.zoneColumn);
    const zone = zoneCell ? parseCachedZone(zoneCell) : layout.utcOffsetMs;
    if (zoneCell && zone === null) return null;
    return {
      date,
      timeOfDayMs: time.timeOfDayMs,
      zone: time.utcOffsetMs ?? zone,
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
  const parseCachedUnit = memoize(parseUnit);
  const parseCachedValue = memoize((cell: string): ParsedValue | null => {
    const value = parseValue(cell);
    const flag = format.flagsByAmount?.[value?.amount ?? NaN];
    if (flag) return { amount: null, unit: columnUnit, flag };
    return value && { ...value, unit: value.unit ?? columnUnit };
  });

  return (row) => {
    const cell = getCell(row, column);
    if (cell === '') return 'absent';
    const value = parseCachedValue(cell);
    if (!value && MISSING_VALUE.test(cell)) return 'absent';
    const unitCell = getCell(row, unitColumn);
    if (unitCell === '') return value ?? 'invalid';
    const unit = parseCachedUnit(unitCell);
    if (unit === null) return GLUCOSE_NAME.test(column.name) ? 'invalid' : 'absent';
    return value ? { ...value, unit: value.unit ?? unit } : 'invalid';
  };
}

/** Applies each column's first matching rule. If columns disagree, the leftmost one wins. */
export function createEffectParser({ columns, format }: Table): RowParser<RowEffects> {
  const rules = [...(format.rowRules ?? []), ...COMMON_ROW_RULES];
  const ruledColumns = columns.flatMap((column) => {
    const columnRules = rules.filter(
      ({ column: namePattern, requiredCell }) =>
        namePattern.test(column.name) &&
        (!requiredCell ||
          column.leadingCells.some((cell) => requiredCell.test(normalizeLabel(cell)))),
    );
    const findEffect = memoize((cell: string) => {
      const text = normalizeLabel(cell);
      const rule = columnRules.find(
        (candidate) => candidate.cell.test(text) && !candidate.exceptCell?.test(text),
      );
      return rule && text !== '' ? rule.effect : null;
    });
    return columnRules.length > 0 ? [{ column, findEffect }] : [];
  });

  return (row) => {
    const effects: RowEffects = { isIgnored: false };
    for (const { column, findEffect } of ruledColumns) {
      const effect = findEffect(getCell(row, column));
      if (effect === 'ignore') effects.isIgnored = true;
      else if (effect === 'low' || effect === 'high') effects.flag ??= effect;
      else if (effect) effects.deviceKind ??= effect;
    }
    return effects;
  };
}
