import { clamp } from 'date-fns/clamp';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';
import { z } from 'zod';

import {
  formatDate,
  formatIsoDate,
  formatShortDay,
  getDayRange,
  type TimeRange,
} from '@/domain/dates';

export const PRESET_DAY_COUNTS = [7, 14, 30, 90] as const;
const MAX_YEAR_COUNT = 10;

/** A preset ends today. A custom period includes both of its days. */
export type Period =
  { kind: 'preset'; dayCount: number } | { kind: 'custom'; firstDay: Date; lastDay: Date };

/** A period as route parameters: `days=7`, or `from=2027-01-02&to=2027-01-08`. */
export type PeriodParams = { days?: string; from?: string; to?: string };

const customParamsSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to);

export function getEarliestDay(now: Date): Date {
  return startOfDay(subYears(now, MAX_YEAR_COUNT));
}

/** Returns the whole local days of `period`, limited to the selectable days at `now`. */
export function getPeriodRange(period: Period, now: Date): TimeRange {
  if (period.kind === 'preset') {
    return { start: startOfDay(subDays(now, period.dayCount - 1)), end: getDayRange(now).end };
  }
  const limits = { start: getEarliestDay(now), end: now };
  return {
    start: startOfDay(clamp(period.firstDay, limits)),
    end: getDayRange(clamp(period.lastDay, limits)).end,
  };
}

export function getLastDay(range: TimeRange): Date {
  return startOfDay(range.end.getTime() - 1);
}

/** "2 Jan to 8 Jan 2027", "26 Dec 2026 to 8 Jan 2027", or "8 Jan 2027" for one day. */
export function formatPeriodRange(range: TimeRange): string {
  const lastDay = getLastDay(range);
  if (lastDay <= range.start) return formatDate(lastDay);
  const isSameYear = range.start.getFullYear() === lastDay.getFullYear();
  return `${(isSameYear ? formatShortDay : formatDate)(range.start)} to ${formatDate(lastDay)}`;
}

export function serializePeriod(period: Period): PeriodParams {
  if (period.kind === 'preset') return { days: String(period.dayCount) };
  return {
    from: formatIsoDate(period.firstDay),
    to: formatIsoDate(period.lastDay),
  };
}

/** Missing or invalid `params` give the shortest preset. */
export function parsePeriod(params: PeriodParams): Period {
  const custom = customParamsSchema.safeParse(params).data;
  if (custom) {
    return { kind: 'custom', firstDay: parseISO(custom.from), lastDay: parseISO(custom.to) };
  }
  const dayCount = PRESET_DAY_COUNTS.find((count) => String(count) === params.days);
  return { kind: 'preset', dayCount: dayCount ?? PRESET_DAY_COUNTS[0] };
}
