import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

const TIME_OF_DAY =
  /^(\d\d?)(?:[:.h]([0-5]\d)(?:[:.]([0-5]\d(?:[.,]\d+)?))?)?\s*(?:([ap])\.?\s?m\.?|uhr|h)?\s*(\D.*)?$/i;
const UTC_OFFSET = /^(?:z|utc|gmt)?\s*(?:([-+−])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/i;

export interface ParsedTime {
  timeOfDayMs: number;
  utcOffsetMs: number | null;
}

/** Parses "Z", "UTC", "+0100" or "GMT-5". Returns null for other text. */
export function parseUtcOffsetMs(text: string): number | null {
  const match = text === '' ? null : UTC_OFFSET.exec(text);
  if (!match) return null;
  const [, sign = '+', hours = 0, minutes = 0] = match;
  const magnitudeMs = (Number(hours) * 60 + Number(minutes)) * millisecondsInMinute;
  return sign === '+' ? magnitudeMs : -magnitudeMs;
}

function convertTo24Hour(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined) return hour;
  if (meridiem.toLowerCase() === 'p') return hour < 12 ? hour + 12 : hour;
  return hour <= 12 ? hour % 12 : NaN;
}

/** Parses a time of day with an optional UTC offset. Returns null if any text is left over. */
export function parseTime(text: string): ParsedTime | null {
  const [, hour, minute, second = '0', meridiem, zoneText] = TIME_OF_DAY.exec(text) ?? [];
  if (minute === undefined && meridiem === undefined) return null;

  const utcOffsetMs = zoneText === undefined ? null : parseUtcOffsetMs(zoneText);
  if (zoneText !== undefined && utcOffsetMs === null) return null;
  const minutes = convertTo24Hour(Number(hour), meridiem) * 60 + Number(minute ?? 0);
  const timeOfDayMs = Math.round((minutes * 60 + Number(second.replace(',', '.'))) * 1000);
  return timeOfDayMs <= millisecondsInDay ? { timeOfDayMs, utcOffsetMs } : null;
}
