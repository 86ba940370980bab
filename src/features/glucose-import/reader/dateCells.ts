import { secondsInDay } from 'date-fns/constants';

import { normalizeText } from '@/domain/text';

import { PLACEHOLDER_DATE } from './timeCells';
import type { ParsedDate } from './types';

const MIN_YEAR = 1970;
/** The spreadsheet serial number of 1 January 1970. */
const UNIX_EPOCH_SERIAL = 25_569;

const MONTH_NAMES = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar(?!r)|mrz|mrt|maa)/,
  /^a[pvb]r/,
  /^(ma[yijg]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(de[czs]|dic)/,
];

const NUMERIC_DATE = /^(?:[a-z]+[., ]+)?(\d{1,4})[-–/. 年]+(\d{1,2})[-–/. 月]+(\d{1,4})[.日]?$/;
const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)$/;
const DAY_THEN_MONTH_NAME =
  /^(?:[a-z]+[., ]+)?(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]{3,})[-/., ]*(\d{4}|\d\d)$/;
const MONTH_NAME_THEN_DAY =
  /^(?:[a-z]+[., ]+)?([a-z]{3,})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/;

const DATE_THEN_TIME =
  /^(.{5,40}?[\d.日])(?:T|_|,?\s+(?:at\s+|[-–]\s+)?)((?:[午上下오]\S ?)?\d\d?(?:[:.h]\d\d|\s*[ap]\.?\s?m).*)$/i;
const TIME_THEN_DATE = /^(\d\d?:[\d:]+(?:\s*[ap]m)?),?\s+(.{6,40})$/i;
export const UNIX_TIME = /^[12]\d{9}(\d{3})?([.,]\d+)?$/;
const SERIAL_DATE = /^[3-6]\d{4}([.,]\d+)?$/;

function getDayMs(yearText: string, month: number, dayText: string): number | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)));
  const isValid = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(dayText);
  return isValid && year >= MIN_YEAR ? date.getTime() : null;
}

function buildUnambiguousDate(dayMs: number | null): ParsedDate | null {
  if (dayMs === null) return null;
  return { 'day-first': dayMs, 'month-first': dayMs, 'year-first': dayMs, isDotted: false };
}

function buildNamedMonthDate(year = '', monthName = '', day = ''): ParsedDate | null {
  const month = MONTH_NAMES.findIndex((pattern) => pattern.test(monthName)) + 1;
  return buildUnambiguousDate(getDayMs(year, month, day));
}

/** Parses a date without a time. Returns null unless it is valid day first or month first. */
export function parseDate(dateText: string): ParsedDate | null {
  const text = normalizeText(dateText).replaceAll(' de ', ' ');
  const dayMatch = DAY_THEN_MONTH_NAME.exec(text);
  if (dayMatch) return buildNamedMonthDate(dayMatch[3], dayMatch[2], dayMatch[1]);
  const monthMatch = MONTH_NAME_THEN_DAY.exec(text);
  if (monthMatch) return buildNamedMonthDate(monthMatch[3], monthMatch[1], monthMatch[2]);

  const [, first, second, third] = NUMERIC_DATE.exec(text) ?? COMPACT_DATE.exec(text) ?? [];
  if (!first || !second || !third) return null;
  if (first.length === 4) return buildUnambiguousDate(getDayMs(first, Number(second), third));
  const date = {
    'day-first': getDayMs(third, Number(second), first),
    'month-first': getDayMs(third, Number(first), second),
    'year-first': getDayMs(first, Number(second), third),
    isDotted: /\d\.\s?\d/.test(text),
  };
  return date['day-first'] === null && date['month-first'] === null ? null : date;
}

/** Rewrites a Unix time or a spreadsheet serial number in ISO 8601. Returns null for other text. */
function convertNumberToIso(cell: string): string | null {
  const value = Number(cell.replace(',', '.'));
  const unixMatch = UNIX_TIME.exec(cell);
  if (unixMatch) return new Date(unixMatch[1] ? value : value * 1000).toISOString();
  const serialMatch = SERIAL_DATE.exec(cell);
  if (!serialMatch) return null;
  const seconds = Math.round((value - UNIX_EPOCH_SERIAL) * secondsInDay);
  return new Date(seconds * 1000).toISOString().replace(serialMatch[1] ? 'Z' : /T.*/, '');
}

/** Separates the date in `cell` from its time of day, which is empty if the cell has none. */
export function splitDateTime(cell: string): { dateText: string; timeText: string } {
  const match = DATE_THEN_TIME.exec(cell);
  if (match) return { dateText: match[1] ?? '', timeText: match[2] ?? '' };
  const isoText = convertNumberToIso(cell);
  if (isoText) return splitDateTime(isoText);
  const [, timeText = '', dateText = cell] = TIME_THEN_DATE.exec(cell) ?? [];
  return { dateText, timeText };
}

export function isDateCell(cell: string): boolean {
  if (!/\d/.test(cell) || PLACEHOLDER_DATE.test(cell)) return false;
  return parseDate(splitDateTime(cell).dateText) !== null;
}
