import { isSameDay } from 'date-fns/isSameDay';

import { type DayTotal, getDailyAverage } from '@/domain/dailyCarbs';
import { formatDate, formatRelativeDay, formatShortDay } from '@/domain/dates';
import { formatCount, formatGrams } from '@/domain/numbers';
import { formatWeekday } from '@/domain/timeLabels';

const MAX_BAR_COUNT = 92;
const DAYS_IN_WEEK = 7;
const DAYS_IN_YEAR = 365;

export interface CarbBar {
  firstDay: Date;
  lastDay: Date;
  /** The day's total, or the daily average of a bar that spans several days. */
  carbsG: number | null;
  isToday: boolean;
}

/** One day for each bar while they fit, and whole weeks beyond that. */
export function getDaysPerBar(dayCount: number): number {
  if (dayCount <= MAX_BAR_COUNT) return 1;
  return DAYS_IN_WEEK * Math.ceil(dayCount / DAYS_IN_WEEK / MAX_BAR_COUNT);
}

/** Groups `days`, sorted oldest first, from the end, so that only the first bar may be short. */
export function buildCarbBars(days: readonly DayTotal[], now: Date): CarbBar[] {
  const daysPerBar = getDaysPerBar(days.length);
  return days.flatMap(({ day, totalCarbsG }, index) => {
    if ((days.length - 1 - index) % daysPerBar !== 0) return [];
    const barDays = days.slice(Math.max(0, index + 1 - daysPerBar), index + 1);
    return {
      firstDay: barDays[0]?.day ?? day,
      lastDay: day,
      carbsG: daysPerBar === 1 ? totalCarbsG : getDailyAverage(barDays, now).averageCarbsG,
      isToday: daysPerBar === 1 && isSameDay(day, now),
    };
  });
}

/** "7 Jan: 182 g", "5 Jan: not logged", or "From 2 Jan: 173 g a day" */
export function describeBar({ firstDay, lastDay, carbsG }: CarbBar, now: Date): string {
  const day = formatRelativeDay(firstDay, now);
  const isOneDay = isSameDay(firstDay, lastDay);
  const label = isOneDay ? day : `From ${day}`;
  if (carbsG === null) return `${label}: not logged`;
  return `${label}: ${formatGrams(carbsG)}${isOneDay ? '' : ' a day'}`;
}

/** Describes the chart for screen readers: every bar of a week, and the extremes of a longer period. */
export function describeBars(bars: readonly CarbBar[], now: Date): string {
  const sortedBars = bars
    .filter((bar) => bar.carbsG !== null)
    .sort((first, second) => Number(first.carbsG) - Number(second.carbsG));
  const finishedBars = sortedBars.filter((bar) => !bar.isToday);
  const [lowest, highest] = [finishedBars[0], finishedBars.at(-1)];
  const sentences =
    bars.length <= DAYS_IN_WEEK
      ? bars.map((bar) => describeBar(bar, now))
      : [
          `${formatCount(bars.length, 'bar')}, ${bars.length - sortedBars.length} not logged`,
          lowest && `Lowest, ${describeBar(lowest, now)}`,
          highest && `Highest, ${describeBar(highest, now)}`,
        ];
  return `Daily carbs chart. ${sentences.filter(Boolean).join('. ')}.`;
}

export interface DateTick {
  barIndex: number;
  label: string;
  align: 'left' | 'center' | 'right';
}

/** A week has a weekday under every bar. A longer period has its first, middle and last date. */
export function listDateTicks(bars: readonly CarbBar[], dayCount: number): DateTick[] {
  const formatDay = dayCount > DAYS_IN_YEAR ? formatDate : formatShortDay;
  return bars.flatMap(({ firstDay, lastDay }, barIndex): DateTick | [] => {
    if (dayCount <= DAYS_IN_WEEK)
      return { barIndex, label: formatWeekday(firstDay), align: 'center' };
    if (barIndex === 0) return { barIndex, label: formatDay(firstDay), align: 'left' };
    if (barIndex === bars.length - 1)
      return { barIndex, label: formatDay(lastDay), align: 'right' };
    if (barIndex !== Math.floor(bars.length / 2)) return [];
    return { barIndex, label: formatDay(firstDay), align: 'center' };
  });
}
