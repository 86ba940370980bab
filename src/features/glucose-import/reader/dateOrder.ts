import { millisecondsInDay, monthsInYear } from 'date-fns/constants';

import type { ExportFormat } from './formats';
import { ImportError } from './ImportError';
import type { DateOrder, DateOrderOption, Measurement, ParsedDate } from './types';

function buildOption(dates: ParsedDate[], order: DateOrder): DateOrderOption {
  const daysMs = dates.flatMap((date) => date[order] ?? []);
  return {
    order,
    firstDayMs: daysMs.reduce((first, dayMs) => Math.min(first, dayMs), Infinity),
    lastDayMs: daysMs.reduce((last, dayMs) => Math.max(last, dayMs), -Infinity),
  };
}

const getSpanMs = (option: DateOrderOption): number => option.lastDayMs - option.firstDayMs;

/** A spreadsheet set to the other order rewrites 03-12-2025 as 2025-12-03, but leaves 03-13-2025. */
function isPartlyConverted(dates: ParsedDate[]): boolean {
  const explicitDates = dates
    .filter((date) => date['day-first'] === date['month-first'])
    .map((date) => new Date(date['day-first'] ?? NaN))
    .filter((date) => date.getUTCDate() !== date.getUTCMonth() + 1);
  return (
    explicitDates.length > 0 &&
    explicitDates.every((date) => date.getUTCDate() <= monthsInYear) &&
    dates.some((date) => date['day-first'] === null || date['month-first'] === null)
  );
}

/**
 * Returns the orders that fit the whole file, or none if every order gives the same dates.
 * Throws `ImportError` if a spreadsheet has converted part of an export's dates.
 */
export function listDateOrderOptions(
  measurements: Measurement[],
  format: ExportFormat,
): DateOrderOption[] {
  const dates = [...new Set(measurements.map((measurement) => measurement.time.date))];
  if (format.productName && isPartlyConverted(dates)) throw new ImportError('convertedDates');
  const isValidOrder = (order: DateOrder): boolean => dates.every((date) => date[order] !== null);
  const isSymmetric = dates.every((date) => date['day-first'] === date['month-first']);
  // No known product writes the month first in a dotted date, but a spreadsheet can add the dots.
  // Consecutive days are then a month apart.
  const isDottedExport =
    format.productName !== null &&
    dates.every((date) => date.isDotted) &&
    getSpanMs(buildOption(dates, 'day-first')) <= getSpanMs(buildOption(dates, 'month-first'));

  let orders: DateOrder[] = ['day-first', 'month-first'];
  if (orders.some(isValidOrder)) orders = orders.filter(isValidOrder);
  if (isDottedExport && isValidOrder('day-first')) orders = ['day-first'];
  const options = orders.map((order) => buildOption(dates, order));

  // 14-03-25 and 15-03-25 are valid year first too, but are then a year apart. Spans that differ
  // by no more than a leap day rule out neither order.
  const yearFirst = buildOption(dates, 'year-first');
  const isYearFirstPlausible =
    isValidOrder('year-first') &&
    dates.some((date) => date['year-first'] !== date['day-first']) &&
    options.every((option) => getSpanMs(yearFirst) <= getSpanMs(option) + millisecondsInDay);
  if (isYearFirstPlausible) return [...options, yearFirst];
  return isSymmetric ? [] : options;
}

/** Returns null if several orders fit and `chosenOrder` is not one of them. */
export function selectDateOrder(
  options: DateOrderOption[],
  chosenOrder: DateOrder | undefined,
): DateOrder | null {
  if (options.length <= 1) return options[0]?.order ?? 'day-first';
  return options.find((option) => option.order === chosenOrder)?.order ?? null;
}
