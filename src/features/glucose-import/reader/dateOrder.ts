import type { ExportFormat } from './formats';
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

/** Returns the orders that fit the whole file, or none if every order gives the same dates. */
export function listDateOrderOptions(
  measurements: Measurement[],
  format: ExportFormat,
): DateOrderOption[] {
  const dates = [...new Set(measurements.map((measurement) => measurement.time.date))];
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
  if (isSymmetric || (isDottedExport && isValidOrder('day-first'))) orders = ['day-first'];
  const options = orders.map((order) => buildOption(dates, order));

  // 25-03-14 and 25-03-15 are valid day first too, but are then a year apart.
  const yearFirst = buildOption(dates, 'year-first');
  const isYearFirstShortest = options.every((option) => getSpanMs(yearFirst) < getSpanMs(option));
  if (isValidOrder('year-first') && isYearFirstShortest) return [...options, yearFirst];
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
