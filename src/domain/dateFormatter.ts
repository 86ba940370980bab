export type DateFormatter = (date: Date | string | number) => string;

/**
 * Returns a formatter for the phone's locale and time zone. `Intl.DateTimeFormat` is slow to
 * construct and keeps the zone of its construction, so it is cached until the UTC offset changes.
 */
export function createDateFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
  let cache: { offsetMinutes: number; format: Intl.DateTimeFormat } | undefined;
  return (date) => {
    const offsetMinutes = new Date().getTimezoneOffset();
    if (cache?.offsetMinutes !== offsetMinutes) {
      cache = { offsetMinutes, format: new Intl.DateTimeFormat(undefined, options) };
    }
    return cache.format.format(new Date(date));
  };
}
