import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { createDateFormatter } from './dateFormatter';
import { formatLongDay } from './dates';
import { formatCount } from './numbers';

const formatFullDate = createDateFormatter({ dateStyle: 'full' });

/** "18" or "6 PM" */
export const formatHour = createDateFormatter({ hour: 'numeric' });

/** "Fri" */
export const formatWeekday = createDateFormatter({ weekday: 'short' });

/** "Friday 8 January", with the year if it differs from that of `now`. */
export function formatDayHeading(day: Date, now: Date): string {
  return day.getFullYear() === now.getFullYear() ? formatLongDay(day) : formatFullDate(day);
}

/** "just now", "5 min ago", "2 h 40 min ago" or "2 days ago" */
export function formatAge(time: Date | string, now: Date): string {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount < 1) return 'just now';
  if (minuteCount >= minutesInDay) {
    return `${formatCount(Math.floor(minuteCount / minutesInDay), 'day')} ago`;
  }
  const hours = Math.floor(minuteCount / minutesInHour);
  const minutes = minuteCount % minutesInHour;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, 'ago']
    .filter(Boolean)
    .join(' ');
}
