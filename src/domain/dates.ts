import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

import { createDateFormatter } from './dateFormatter';

/** The instants from `start`, inclusive, to `end`, exclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** Returns the local day that contains `date`. */
export function getDayRange(date: Date): TimeRange {
  return { start: startOfDay(date), end: startOfDay(addDays(date, 1)) };
}

/** "2027-01-08": the local day, in every locale. */
export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** "17:20" */
export const formatTime = createDateFormatter({ timeStyle: 'short' });

/** "Friday 8 January" */
export const formatLongDay = createDateFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});

/** "8 Jan" */
export const formatShortDay = createDateFormatter({ day: 'numeric', month: 'short' });

/** "8 Jan 2027" */
export const formatDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

/** "Today", "Yesterday", "Tomorrow", "8 Jan", or "8 Jan 2026" in another year than `now`. */
export function formatRelativeDay(date: Date | string, now: Date): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset === 1) return 'Tomorrow';
  return new Date(date).getFullYear() === now.getFullYear()
    ? formatShortDay(date)
    : formatDate(date);
}

/** "Today, 12:40" */
export function formatDayAndTime(date: Date | string, now: Date): string {
  return `${formatRelativeDay(date, now)}, ${formatTime(date)}`;
}
