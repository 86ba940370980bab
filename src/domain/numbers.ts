const DECIMAL_PATTERN = /^(\d+([.,]\d+)?|[.,]\d+)$/;
/** "1,000" and "1.000" are one in some locales and one thousand in others. */
const AMBIGUOUS_GROUPING_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses a non-negative number with a decimal point or comma. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || AMBIGUOUS_GROUPING_PATTERN.test(trimmedText)) {
    return null;
  }
  return Number(trimmedText.replace(',', '.'));
}

/** Rounds half up in decimal. `toPrecision` removes the binary error in 80.74999999999999. */
export function roundToOneDecimal(value: number): number {
  return Math.round(Number((value * 10).toPrecision(14))) / 10;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

const displayFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const inputFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 2, useGrouping: false });
const decimalSeparator = displayFormat.format(0.5).includes(',') ? ',' : '.';

/** Formats `value` in the phone's locale with at most one decimal. */
export function formatNumber(value: number): string {
  return displayFormat.format(value);
}

/** Formats `value` as field text that `parseDecimal` accepts in every locale. */
export function formatDecimalInput(value: number): string {
  return inputFormat.format(value).replace('.', decimalSeparator);
}

export function formatGrams(valueG: number): string {
  return `${formatNumber(valueG)} g`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
