import type { DeviceKind, FileUnit, LimitFlag } from './types';
import {
  findUnit,
  GENERIC_VALUE_NAME,
  GLUCOSE_NAME,
  METER_NAME,
  RECORD_TYPE_NAME,
  SENSOR_NAME,
} from './vocabulary';

export type RowEffect = 'ignore' | DeviceKind | LimitFlag;

/** Applies `effect` to a row when a column that matches `column` holds text that matches `cell`. */
export interface RowRule {
  column: RegExp;
  cell: RegExp;
  effect: RowEffect;
}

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
  valueColumns?: [column: RegExp | number, deviceKind: DeviceKind][];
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
  /** The column of `RowTime.counterSeconds`. */
  counterColumn?: RegExp;
}

export const COMMON_ROW_RULES: RowRule[] = [
  { column: RECORD_TYPE_NAME, cell: /^(alert|alarm|warnung|varning)|threshold/, effect: 'ignore' },
  {
    column: /^control( test| solution)?$|kontrolle$/,
    cell: /^(x|y|yes|true|1)$/,
    effect: 'ignore',
  },
  { column: /type|marker|tag/, cell: /^control( test| solution)?$/, effect: 'ignore' },
  { column: RECORD_TYPE_NAME, cell: METER_NAME, effect: 'meter' },
  { column: RECORD_TYPE_NAME, cell: SENSOR_NAME, effect: 'sensor' },
];

const QUANTITY_TYPE_NAME = /^((record|event|data|entry) )?(type|category|kind|metric)$/;
const READING_OCCASION =
  /^(fasting|before|after|pre|post|random|bed|wak|morning|evening|night|manual|import)/;
const GLUCOSE_RECORD_TYPE = [GLUCOSE_NAME, METER_NAME, /^(sensor|scan|historic)$/, READING_OCCASION]
  .map((pattern) => pattern.source)
  .join('|');

export const GENERIC_FORMAT: ExportFormat = { productName: null, signature: [] };

const LIBREVIEW = { productName: 'LibreView', highLimitMgDl: 500 };

/** The first format whose signature matches is used. */
export const EXPORT_FORMATS: ExportFormat[] = [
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
    flagsByAmount: { 0.1: 'low' },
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
  },
  {
    productName: 'Nightscout',
    signature: [/^sgv$/, /^date ?string$|^direction$/],
    implicitHeader: {
      firstRow: /^[^|]*\|\d{13}([.,]\d+)?\|[\d.,]*\|/,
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
    // One value column holds every quantity, and the type column says which.
    productName: null,
    signature: [GENERIC_VALUE_NAME, QUANTITY_TYPE_NAME],
    rowRules: [
      {
        column: QUANTITY_TYPE_NAME,
        cell: new RegExp(`^(?!.*(${GLUCOSE_RECORD_TYPE}))`),
        effect: 'ignore',
      },
    ],
  },
];

export function findFormat(columnNames: string[]): ExportFormat {
  const isPresent = (column: RegExp | number): boolean =>
    typeof column === 'number'
      ? findUnit(columnNames[column] ?? '') !== null
      : columnNames.some((name) => column.test(name));
  return EXPORT_FORMATS.find((format) => format.signature.every(isPresent)) ?? GENERIC_FORMAT;
}
