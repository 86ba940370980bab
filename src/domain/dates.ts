import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';

/** The instants from `start`, inclusive, to `end`, exclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** Returns the local day that contains `date`. */
export function getDayRange(date: Date): TimeRange {
  return { start: startOfDay(date), end: startOfDay(addDays(date, 1)) };
}

const timeFormat = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const longDayFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});
const shortDayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** "17:20" */
export function formatTime(date: Date | string): string {
  return timeFormat.format(new Date(date));
}

/** "Friday 8 January" */
export function formatLongDay(date: Date | string): string {
  return longDayFormat.format(new Date(date));
}

/** "8 Jan" */
export function formatShortDay(date: Date | string): string {
  return shortDayFormat.format(new Date(date));
}

/** "8 Jan 2027" */
export function formatDate(date: Date | string): string {
  return dateFormat.format(new Date(date));
}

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
