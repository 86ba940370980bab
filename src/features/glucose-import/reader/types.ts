import { GLUCOSE_UNITS, type GlucoseSample } from '@/domain/glucose';

export const DATE_ORDERS = ['day-first', 'month-first', 'year-first'] as const;
export const FILE_UNITS = [...GLUCOSE_UNITS, 'g/L'] as const;
export const SKIP_REASONS = [
  'invalidValue',
  'invalidTime',
  'outOfRange',
  'future',
  'duplicate',
  'notGlucose',
] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
export type FileUnit = (typeof FILE_UNITS)[number];
export type SkipReason = (typeof SKIP_REASONS)[number];
/** For each reason that occurred, its count and the first cell that could not be read. */
export type SkippedRows = Partial<Record<SkipReason, { count: number; exampleCell?: string }>>;
export type DeviceKind = GlucoseSample['deviceKind'];
export type LimitFlag = NonNullable<GlucoseSample['sensorLimitFlag']>;

/** Awaited between slices of work, with the completed share from 0 to 1. Rejecting stops the work. */
export type Checkpoint = (progress: number) => Promise<void>;

export interface Column {
  index: number;
  /** The header cell as written. Empty for a column without one. */
  label: string;
  /** The label after `normalizeLabel`. */
  name: string;
  /** The column's cell in each of the table's first rows. */
  leadingCells: string[];
}

/** Midnight UTC of a written date in each order, or null where that order gives no valid date. */
export interface ParsedDate extends Record<DateOrder, number | null> {
  isDotted: boolean;
}

export interface ParsedValue {
  /** Null for a flag that states no limit, such as "Low". */
  amount: number | null;
  unit: FileUnit | null;
  flag: LimitFlag | null;
}

/** A fixed UTC offset in milliseconds, or an IANA name. */
export type Zone = number | string;

export interface RowTime {
  date: ParsedDate;
  timeOfDayMs: number;
  /** Null if the file does not state it. */
  zone: Zone | null;
  /** The device's own elapsed time, which clock changes do not affect. */
  counterSeconds: number | null;
}

/** One glucose cell, before the decisions that depend on the whole file. */
export interface Measurement {
  time: RowTime;
  value: ParsedValue;
  /** Null if the file does not state it. */
  deviceKind: DeviceKind | null;
}

/** The user's settings for one file. The reader detects whatever is undefined. */
export interface ImportChoices {
  /** The IANA zone for times that have no zone of their own. */
  timeZone: string;
  timeColumns?: number[];
  valueColumns?: number[];
  unit?: FileUnit;
  /** Applies only if the file's dates fit several orders. */
  dateOrder?: DateOrder;
  deviceKind?: DeviceKind;
}

export type RequiredChoice = 'timeColumns' | 'valueColumns' | 'dateOrder' | 'unit';

export interface DateOrderOption {
  order: DateOrder;
  /** Midnight UTC of the earliest and the latest date in this order. */
  firstDayMs: number;
  lastDayMs: number;
}

export interface ReadResult {
  timeColumns: Column[];
  valueColumns: Column[];
  units: FileUnit[];
  /** The orders that fit the file. Empty if the order makes no difference. */
  dateOrderOptions: DateOrderOption[];
  dateOrder: DateOrder | null;
  usesTimeZone: boolean;
  /** What the user must choose. There are no samples until this is empty. */
  requiredChoices: RequiredChoice[];
  /** Oldest first, without duplicates. */
  samples: GlucoseSample[];
  skippedRows: SkippedRows;
}
