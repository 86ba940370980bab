import { millisecondsInDay, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { parseDate, splitDateTime } from './dateCells';
import { parseTime, parseUtcOffsetMs } from './timeCells';
import type { Zone } from './types';

/** The instants at which a clock shows one time. They differ in the hour that is repeated. */
export interface InstantPair {
  earlierMs: number;
  laterMs: number;
}

/** Takes a wall-clock time as the Unix time that it would be in UTC. */
export type WallClockConverter = (wallClockMs: number) => InstantPair;

interface WeekOffsets {
  startOffsetMs: number;
  endOffsetMs: number;
  transitionMs: number;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The phone's zone database can lack a valid IANA name. */
export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone }).format(0);
    return true;
  } catch {
    return false;
  }
}

/** Parses "Europe/Paris", "GMT+02:00" or whole hours. Returns null for other text, such as "IST". */
export function parseZone(cell: string): Zone | null {
  if (cell.includes('/')) return isSupportedTimeZone(cell) ? cell : null;
  // "-300" could be -03:00, or minutes in either direction.
  if (/^\D\d{3}$/.test(cell)) return null;
  return parseUtcOffsetMs(cell.replace(/^\d\d?$/, '+$&'));
}

/**
 * Derives the offset from formatted text. Hermes has no `longOffset` zone name on Android, and on
 * iOS the phone's 12-hour or 24-hour setting can override the locale's.
 */
function measureOffsetMs(format: Intl.DateTimeFormat, instantMs: number): number {
  const text = format.format(instantMs);
  const { dateText, timeText } = splitDateTime(text);
  const dayMs = parseDate(dateText)?.['month-first'];
  const time = parseTime(timeText);
  if (!dayMs || !time) throw new Error(`Cannot parse Intl.DateTimeFormat output "${text}"`);
  return dayMs + (time.timeOfDayMs % millisecondsInDay) - instantMs;
}

/** Finds the week's offset transition, if it has one, by binary search. */
function measureWeek(format: Intl.DateTimeFormat, weekIndex: number): WeekOffsets {
  let beforeMs = weekIndex * millisecondsInWeek;
  let transitionMs = beforeMs + millisecondsInWeek;
  const startOffsetMs = measureOffsetMs(format, beforeMs);
  const endOffsetMs = measureOffsetMs(format, transitionMs);
  while (startOffsetMs !== endOffsetMs && transitionMs - beforeMs > millisecondsInMinute) {
    const middleMinute = Math.floor((beforeMs + transitionMs) / 2 / millisecondsInMinute);
    const middleMs = middleMinute * millisecondsInMinute;
    if (measureOffsetMs(format, middleMs) === startOffsetMs) beforeMs = middleMs;
    else transitionMs = middleMs;
  }
  return { startOffsetMs, endOffsetMs, transitionMs };
}

/** The converter calls Intl twice for each week of data, and about 14 times for a clock change. */
export function createWallClockConverter(timeZone: string): WallClockConverter {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  const offsetsByWeek = new Map<number, WeekOffsets>();

  function getOffsetMs(instantMs: number): number {
    const weekIndex = Math.floor(instantMs / millisecondsInWeek);
    let week = offsetsByWeek.get(weekIndex);
    if (!week) {
      week = measureWeek(format, weekIndex);
      offsetsByWeek.set(weekIndex, week);
    }
    return instantMs < week.transitionMs ? week.startOffsetMs : week.endOffsetMs;
  }

  return (wallClockMs) => {
    const earlierMs = wallClockMs - getOffsetMs(wallClockMs - millisecondsInDay);
    const laterMs = wallClockMs - getOffsetMs(wallClockMs + millisecondsInDay);
    // A time in the skipped hour keeps the old offset: the device's clock had not been changed yet.
    if (earlierMs === laterMs || laterMs + getOffsetMs(laterMs) !== wallClockMs) {
      return { earlierMs, laterMs: earlierMs };
    }
    const isEarlierValid = earlierMs + getOffsetMs(earlierMs) === wallClockMs;
    return { earlierMs: isEarlierValid ? earlierMs : laterMs, laterMs };
  };
}
