import {
  type RequiredChoice,
  SKIP_REASONS,
  type SkippedRows,
  type SkipReason,
} from './reader/types';

export const REQUIRED_CHOICE_MESSAGES: Record<RequiredChoice, string> = {
  timeColumns:
    'Each reading needs a date and a time of day, such as 2026-03-14 07:30. Farro cannot tell which columns hold them.',
  valueColumns: 'Farro cannot tell which column holds the glucose values.',
  unit: 'The unit is missing or does not fit the values, which could be mg/dL or mmol/L.',
  dateOrder: 'The order of year, day and month in these dates is ambiguous.',
};

const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  invalidValue: 'Value cannot be read',
  invalidTime: 'Date or time cannot be read',
  outOfRange: 'Value out of range',
  future: 'Time is in the future',
  duplicate: 'Duplicate',
  notGlucose: 'Not a glucose reading',
};

const SKIP_REASON_HINTS: Partial<Record<SkipReason, string>> = {
  outOfRange: 'Outside 20–600 mg/dL (1.2–33.3 mmol/L)',
  future: 'Check the time zone and the device’s clock',
  duplicate: 'Repeated, or added before',
  notGlucose: 'Such as insulin, food or alerts',
};

export interface SkipDescription {
  reason: SkipReason;
  label: string;
  hint: string | undefined;
  count: number;
  /** Whether such a row may hold a reading that the diary will lack. */
  needsAttention: boolean;
}

export function describeSkippedRows(skippedRows: SkippedRows): SkipDescription[] {
  return SKIP_REASONS.flatMap((reason) => {
    const entry = skippedRows[reason];
    if (!entry) return [];
    const hint = entry.exampleCell ? `Such as “${entry.exampleCell}”` : SKIP_REASON_HINTS[reason];
    const needsAttention = reason !== 'duplicate' && reason !== 'notGlucose';
    return [
      { reason, label: SKIP_REASON_LABELS[reason], hint, count: entry.count, needsAttention },
    ];
  });
}
