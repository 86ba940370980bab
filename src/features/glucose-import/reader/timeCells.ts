import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

const TIME_OF_DAY =
  /^(\d\d?)(?:[:.h]([0-5]\d)(?:[:.]([0-5]\d(?:[.,]\d+)?))?)?\s*(?:([ap])\.?\s?m\.?|uhr|h)?\s*(\D.*)?$/i;
const UTC_OFFSET = /^(?:z|utc|gmt)?\s*(?:([-+−])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/i;
const LOCAL_AM = /vorm\.?|午前|上午|오전/;
const LOCAL_PM = /nachm\.?|午後|下午|오후/;
/** Spreadsheets put their day 0 or 1, around 1 January 1900, before a time that has no date. */
export const PLACEHOLDER_DATE =
  /^((1899|1900)-\d\d-\d\d|(\d\d?[-/.]){2}(1899|1900)|1\/[01]\/00)[ T]/;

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

/** Rewrites "1899-12-30 19:30", "1930" and "下午 7:30" in the form of `TIME_OF_DAY`. */
function normalizeTime(text: string): string {
  if (LOCAL_AM.test(text)) return `${text.replace(LOCAL_AM, '').trim()} AM`;
  if (LOCAL_PM.test(text)) return `${text.replace(LOCAL_PM, '').trim()} PM`;
  return text.replace(PLACEHOLDER_DATE, '').replace(/^(\d\d)(\d\d)$/, '$1:$2');
}

/** Parses a time of day with an optional UTC offset. Returns null if any text is left over. */
export function parseTime(text: string): ParsedTime | null {
  const [, hour, minute, second = '0', meridiem, zoneText] =
    TIME_OF_DAY.exec(normalizeTime(text)) ?? [];
  if (minute === undefined && meridiem === undefined) return null;

  const utcOffsetMs = zoneText === undefined ? null : parseUtcOffsetMs(zoneText);
  if (zoneText !== undefined && utcOffsetMs === null) return null;
  const minutes = convertTo24Hour(Number(hour), meridiem) * 60 + Number(minute ?? 0);
  const timeOfDayMs = Math.round((minutes * 60 + Number(second.replace(',', '.'))) * 1000);
  return timeOfDayMs <= millisecondsInDay ? { timeOfDayMs, utcOffsetMs } : null;
}
