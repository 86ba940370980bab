import { millisecondsInDay, millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { memoize } from '@/utils/memoize';

interface LocalTime {
  /** "2027-01-08" */
  date: string;
  /** "17:20:00" */
  time: string;
  /** "UTC+01:00". Without the prefix, a spreadsheet reads the offset as a formula. */
  utcOffset: string;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a duration or a minute of the day as "07:05". */
export const formatMinutes = memoize((minuteCount: number) =>
  [Math.floor(minuteCount / minutesInHour), minuteCount % minutesInHour]
    .map(formatTwoDigits)
    .join(':'),
);

const formatEpochDay = memoize((epochDay: number) =>
  new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10),
);

const formatUtcOffset = memoize(
  (offsetMinutes: number) =>
    `UTC${offsetMinutes < 0 ? '-' : '+'}${formatMinutes(Math.abs(offsetMinutes))}`,
);

/** Returns `instant` in the phone's time zone, in a form that does not depend on its locale. */
export function getLocalTime(instant: Date | string): LocalTime {
  const date = new Date(instant);
  const offsetMinutes = -date.getTimezoneOffset();
  const localMs = date.getTime() + offsetMinutes * millisecondsInMinute;
  const minuteOfDay = Math.floor((localMs % millisecondsInDay) / millisecondsInMinute);
  return {
    date: formatEpochDay(Math.floor(localMs / millisecondsInDay)),
    time: `${formatMinutes(minuteOfDay)}:${formatTwoDigits(date.getUTCSeconds())}`,
    utcOffset: formatUtcOffset(offsetMinutes),
  };
}

export function getMinuteOfDay(instant: string): number {
  const date = new Date(instant);
  return date.getHours() * minutesInHour + date.getMinutes();
}
