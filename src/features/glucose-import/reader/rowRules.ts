import type { DeviceKind, LimitFlag } from './types';
import {
  GLUCOSE_NAME,
  joinPatterns,
  METER_NAME,
  RECORD_TYPE_NAME,
  SENSOR_NAME,
} from './vocabulary';

type RowEffect = 'ignore' | DeviceKind | LimitFlag;

/** Applies `effect` to a row when a column that matches `column` holds text that matches `cell`. */
export interface RowRule {
  column: RegExp;
  cell: RegExp;
  exceptCell?: RegExp;
  /** Limits the rule to columns in which one of the first rows matches. */
  requiredCell?: RegExp;
  effect: RowEffect;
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

export const QUANTITY_COLUMN_NAME =
  /\btype$|^(category|kind|metric|measure(ment)?|test|item|event|parameter|art|typ|tipo)$/;

const OTHER_QUANTITY = joinPatterns(
  /[kc]eton|insulin|bolus|basal|\bdose|medic|carb|kohlenh|glucides|a1c|cholest/,
  /weight|gewicht|poids|peso|pressure|druck|stolic|\bbp\b|puls|heart|steps|exercise|temperat/,
);
const GLUCOSE_RECORD = joinPatterns(
  GLUCOSE_NAME,
  METER_NAME,
  /^(before|after|pre|post)\b/,
  /^(sensor|scan|historic|manual|import|fasting|random|bed|wak|morning|evening|night)|prandial/,
);

/** For a table in which one value column holds every quantity, and another column says which. */
export const QUANTITY_ROW_RULES: RowRule[] = [
  {
    column: QUANTITY_COLUMN_NAME,
    cell: OTHER_QUANTITY,
    exceptCell: joinPatterns(GLUCOSE_NAME, /^(before|after|pre|post) \w+$/),
    effect: 'ignore',
  },
  {
    column: QUANTITY_COLUMN_NAME,
    requiredCell: GLUCOSE_NAME,
    cell: /./,
    exceptCell: GLUCOSE_RECORD,
    effect: 'ignore',
  },
];
