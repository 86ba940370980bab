import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { memoize } from './memoize';

interface LocalTime {
  /** "2027-01-08" */
  date: string;
  /** "17:20:00" */
  time: string;
  /** "UTC+01:00". Without the prefix, a spreadsheet reads the offset as a formula. */
  utcOffset: string;
}

/** Formats a duration or a minute of the day as "07:05". */
export function formatMinutes(minuteCount: number): string {
  return [Math.floor(minuteCount / minutesInHour), minuteCount % minutesInHour]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

const formatUtcOffset = memoize(
  (offsetMinutes: number) =>
    `UTC${offsetMinutes < 0 ? '-' : '+'}${formatMinutes(Math.abs(offsetMinutes))}`,
);

/** Returns `instant` in the phone's time zone, in a form that does not depend on its locale. */
export function getLocalTime(instant: Date | string): LocalTime {
  const date = new Date(instant);
  const offsetMinutes = -date.getTimezoneOffset();
  date.setTime(date.getTime() + offsetMinutes * millisecondsInMinute);
  const isoText = date.toISOString();
  return {
    date: isoText.slice(0, 10),
    time: isoText.slice(11, 19),
    utcOffset: formatUtcOffset(offsetMinutes),
  };
}

export function getMinuteOfDay(instant: string): number {
  const date = new Date(instant);
  return date.getHours() * minutesInHour + date.getMinutes();
}
