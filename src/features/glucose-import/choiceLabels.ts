import { formatDate } from '@/domain/dates';
import type { GlucoseSample } from '@/domain/glucose';
import { truncateText } from '@/domain/text';

import type { ExportFormat } from './reader/formats';
import type { Column, DateOrder, DeviceKind, ImportChoices } from './reader/types';

const MAX_LABEL_LENGTH = 60;

export const CHOICE_TITLES: Record<keyof ImportChoices, string> = {
  timeColumns: 'Time',
  valueColumns: 'Value',
  unit: 'Unit',
  dateOrder: 'Dates',
  timeZone: 'Time zone',
  deviceKind: 'Measured by',
};

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  'day-first': 'Day first',
  'month-first': 'Month first',
  'year-first': 'Year first',
};

export const DEVICE_KIND_LABELS: Record<DeviceKind, string> = { sensor: 'Sensor', meter: 'Meter' };

export function formatFileKind({ productName }: ExportFormat): string {
  return productName ? `${productName} export` : 'Spreadsheet';
}

export function formatColumnLabel({ label, index }: Column): string {
  return truncateText(label, MAX_LABEL_LENGTH) || `Column ${index + 1}`;
}

/** Leaves out brackets and the words that all labels share: "Historic, Scan, Strip". */
export function formatColumnList(columns: Column[]): string {
  const wordLists = columns.map((column) =>
    formatColumnLabel(column)
      .replace(/(\S)\s*[([].*/, '$1')
      .split(/\s+/),
  );
  const isShared = (word: string): boolean => wordLists.every((words) => words.includes(word));
  return wordLists
    .map((words) => (words.every(isShared) ? words : words.filter((word) => !isShared(word))))
    .map((words) => words.join(' '))
    .join(', ');
}

/** "New York" */
export function formatTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "10 Oct 2026 to 8 Jan 2027" */
export function formatDateSpan(first: Date | string, last: Date | string): string {
  return [...new Set([first, last].map(formatDate))].join(' to ');
}

/** Returns undefined if there are no samples. */
export function formatSampleSpan(samples: GlucoseSample[]): string | undefined {
  const [first, last] = [samples[0], samples.at(-1)];
  return first && last && formatDateSpan(first.takenAt, last.takenAt);
}
