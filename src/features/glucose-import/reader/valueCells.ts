import { normalizeText } from '@/domain/text';

import type { LimitFlag, ParsedValue } from './types';
import { normalizeLabel, parseUnit } from './vocabulary';

/** Unlike a typed field, "5.551" is a decimal here: no glucose value has a thousands separator. */
const AMOUNT = /^([<>]?) ?(\d+(?:[.,]\d+)?(?:e[-+]?\d+)?) ?([a-zм].*)?$/;

const FLAGS_BY_SIGN: Record<string, LimitFlag> = { '<': 'low', '>': 'high' };
const FLAG_PREFIX = /^(glyc.mie|glucos[ae]|nivel|valore?) /;
const FLAG_WORDS: [LimitFlag, RegExp][] = [
  [
    'low',
    /^(lo|low|below range|niedrig|tief|laag|lagt?|lavt?|matala|bas(se)?|basso|ba(j|ix)[oa]|niski|nizk[aey]|alacsony|dusuk|низк\S+)$/,
  ],
  [
    'high',
    /^(hi|high|above range|hoch|hoog|hogt?|ho[jy]t?|korkea|haute?|elevee?|alt[oa]|wysoki|vysok[aey]|magas|yuksek|высок\S+)$/,
  ],
];

/** Parses a whole cell such as "11,8", "99 mg/dL", "<40" or "High". Returns null for other text. */
export function parseValue(cell: string): ParsedValue | null {
  const [, sign = '', amountText, unitText] = AMOUNT.exec(normalizeText(cell)) ?? [];
  if (amountText === undefined) {
    const word = normalizeLabel(cell).replace(FLAG_PREFIX, '');
    const flag = FLAG_WORDS.find(([, pattern]) => pattern.test(word))?.[0];
    return flag ? { amount: null, unit: null, flag } : null;
  }
  const unit = unitText === undefined ? null : parseUnit(unitText);
  if (unitText !== undefined && unit === null) return null;
  return { amount: Number(amountText.replace(',', '.')), unit, flag: FLAGS_BY_SIGN[sign] ?? null };
}

export function isNumberCell(cell: string): boolean {
  return /^\d+([.,]\d+)?$/.test(cell);
}
