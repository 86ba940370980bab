import { QUANTITY_COLUMN_NAME, QUANTITY_ROW_RULES, type RowRule } from './rowRules';
import type { DeviceKind, FileUnit, LimitFlag } from './types';
import { findUnit, GENERIC_VALUE_NAME, RECORD_TYPE_NAME } from './vocabulary';

/**
 * What the reader cannot infer from a file's column names and cells. Patterns match text after
 * `normalizeLabel`.
 */
export interface ExportFormat {
  /** The product that writes the format. Null for a layout that belongs to no product. */
  productName: string | null;
  /** Each pattern matches a column name, and the column at each index has a unit in its name. */
  signature: (RegExp | number)[];
  /** For a format without a header: a pattern for its first row, joined by "|", and its labels. */
  implicitHeader?: { firstRow: RegExp; labels: string[] };
  /** Columns by name or index. Without this list they are found by their names. */
  valueColumns?: [column: RegExp | number, deviceKind?: DeviceKind][];
  deviceKind?: DeviceKind;
  unit?: FileUnit;
  rowRules?: RowRule[];
  /** Numbers that stand for a result beyond the device's range. */
  flagsByAmount?: Record<number, LimitFlag>;
  highLimitMgDl?: number;
  /** Lower values are error codes. */
  minimumMgDl?: number;
  /** Rows without a time hold settings, such as alert thresholds. */
  hasUntimedSettings?: boolean;
  /** Quotation marks are plain text, and never enclose a cell. */
  hasUnescapedQuotes?: boolean;
  /** The rows are the diary's own readings, in whole seconds and whole mg/dL. */
  hasRoundedReadings?: boolean;
  /** The column of `RowTime.counterSeconds`. */
  counterColumn?: RegExp;
}

const GENERIC_FORMAT: ExportFormat = { productName: null, signature: [] };

const LIBREVIEW = { productName: 'LibreView', highLimitMgDl: 500 };

/** The first format whose signature matches is used. */
export const EXPORT_FORMATS: ExportFormat[] = [
  {
    productName: 'Farro',
    signature: [/^utc offset$/, /^glucose mg dl$/, /^flags$/],
    valueColumns: [[/^glucose mg dl$/]],
    rowRules: [
      { column: /^flags$/, cell: /^low$/, effect: 'low' },
      { column: /^flags$/, cell: /^high$/, effect: 'high' },
    ],
    hasRoundedReadings: true,
  },
  {
    productName: 'Dexcom Clarity',
    signature: [/t(hh|tt|uu) mm ss$|^transmitter time long/],
    deviceKind: 'sensor',
    rowRules: [{ column: RECORD_TYPE_NAME, cell: /^(bg|blood glucose)/, effect: 'meter' }],
    hasUntimedSettings: true,
    counterColumn: /transmitter ?(time|zeit)|\b(long|lang[et]?|largo|lungo)\b/,
  },
  {
    // The indexes are the same in every language.
    ...LIBREVIEW,
    signature: [4, 5, 14, 15],
    valueColumns: [
      [4, 'sensor'],
      [5, 'sensor'],
      [14, 'meter'],
    ],
  },
  {
    ...LIBREVIEW,
    productName: 'FreeStyle Libre',
    signature: [3, 4, 12, 13],
    valueColumns: [
      [3, 'sensor'],
      [4, 'sensor'],
      [12, 'meter'],
    ],
  },
  // A copy in which columns were moved or deleted.
  { ...LIBREVIEW, signature: [/^histori\w+ (de )?(la )?gl|^glukosewert verlauf/] },
  {
    productName: 'CareLink',
    signature: [/^bg reading/, /^sensor glucose/, /^isig|^bwz/],
    valueColumns: [
      [/^sensor glucose/, 'sensor'],
      [/^bg reading/, 'meter'],
    ],
    rowRules: [
      { column: /^sensor exception$/, cell: /reading low|sg below/, effect: 'low' },
      { column: /^sensor exception$/, cell: /reading high|sg above/, effect: 'high' },
    ],
  },
  {
    productName: 'Tidepool',
    signature: [/^tidepool data type$|^upload id$/, /^value$/],
    rowRules: [{ column: /^(tidepool data )?type$/, cell: /^(?!(cbg|smbg)$)/, effect: 'ignore' }],
  },
  {
    productName: 'Tandem',
    signature: [/^event ?date ?time$/, /^(readings|bg)\b/],
    rowRules: [
      { column: /^description$/, cell: /^egv$/, effect: 'sensor' },
      { column: /^description$/, cell: /\bbg\b/, effect: 'meter' },
    ],
  },
  {
    productName: 'Glooko',
    signature: [/\bcgm\b.* (mg|mmol)/, /seri[ae]/],
    flagsByAmount: { 0.1: 'low', 1: 'low', 111.1: 'high', 2001: 'high' },
  },
  { productName: 'Glooko', signature: [/^(manual reading|manuelles lesen)$/], deviceKind: 'meter' },
  { productName: 'mySugr', signature: [/^tags$/, /^hb ?a1c/], deviceKind: 'meter' },
  {
    productName: 'xDrip+',
    signature: [/^udt cgms$/],
    valueColumns: [
      [/^udt cgms$/, 'sensor'],
      [/^bg level$/, 'meter'],
    ],
    unit: 'mg/dL',
    hasUnescapedQuotes: true,
  },
  {
    productName: 'Nightscout',
    signature: [/^sgv$/, /^date ?string$|^direction$/],
    implicitHeader: {
      firstRow: /^[^|]*\|(\d{13}([.,]\d+)?|1[.,]\d+E\+12)\|[\d.,]*\|/,
      labels: ['dateString', 'date', 'sgv', 'direction', 'uploader'],
    },
    unit: 'mg/dL',
    minimumMgDl: 39,
  },
  {
    productName: 'Accu-Chek',
    signature: [/^(temperature warning|temperaturwarnung)$/],
    deviceKind: 'meter',
  },
  { productName: 'Contour', signature: [/^bg ?value/, /^meal marker$/], deviceKind: 'meter' },
  {
    productName: null,
    signature: [GENERIC_VALUE_NAME, QUANTITY_COLUMN_NAME],
    rowRules: QUANTITY_ROW_RULES,
  },
];

export function findFormat(columnNames: string[]): ExportFormat {
  const isPresent = (column: RegExp | number): boolean =>
    typeof column === 'number'
      ? findUnit(columnNames[column] ?? '') !== null
      : columnNames.some((name) => column.test(name));
  return EXPORT_FORMATS.find((format) => format.signature.every(isPresent)) ?? GENERIC_FORMAT;
}
