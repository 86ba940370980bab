import { normalizeText } from '@/domain/text';

import type { FileUnit } from './types';

/** Converts "BGValue[mmol/L]" to "bg value mmol/l", the form that every name pattern matches. */
export function normalizeLabel(label: string): string {
  const separatedWords = label.replace(/([A-Za-z])(?=[A-Z][a-z])/g, '$1 ');
  return normalizeText(separatedWords)
    .replace(/[\s!-$&-.:-@[-`{-~‘’–—]+/g, ' ')
    .trim();
}

export function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join('|'));
}

const UNIT_PATTERNS: [FileUnit, RegExp][] = [
  ['mg/dL', /mg ?(\/|per)? ?dl|mg ?%|мг\/дл/],
  ['mmol/L', /mmol( ?(\/|per)? ?l)?|ммоль\/л/],
  ['g/L', /\bg ?\/ ?l\b/],
];

/** Returns the unit that `name` mentions, or null if it mentions none or several. */
export function findUnit(name: string): FileUnit | null {
  const [match, otherMatch] = UNIT_PATTERNS.filter(([, pattern]) => pattern.test(name));
  return match && !otherMatch ? match[0] : null;
}

/** Returns the unit if `cell` holds a unit and nothing else. */
export function parseUnit(cell: string): FileUnit | null {
  const name = normalizeLabel(cell);
  return UNIT_PATTERNS.find(([, pattern]) => pattern.exec(name)?.[0] === name)?.[0] ?? null;
}

export const GLUCOSE_NAME = joinPatterns(
  /gl[uiy][ck]o[sz]|gl[uiy][ck]a?.?mi|глюкоз|сахар|血糖|혈당/,
  /sugar|zucker|suiker|sukker|socker|sokeri|azucar|cukier/,
  /\b(bgl?|bsl?|bz|sgv?|egv|cgm|[cmf]bg|smbg|gluc?)\b/,
);

/** Names that mean glucose only when no column has a more specific one. */
export const GENERIC_VALUE_NAME =
  /^((meter|sensor|test) )?(value|reading|result|level|measurement|(mess)?wert|valeur|valore?|waarde|resultat|resultado|risultato)s?( (mg|mmol).*)?$/;

/** Columns that mention glucose or its unit but hold something else. */
export const OTHER_QUANTITY_NAME = joinPatterns(
  /(dl|\/l)\/\S|mmol\/mol|\bg$|gram|a1c/,
  /[kc]h?.?eto[na]|c.tone|кетон|cholest|[hl]dl|trigl|creatin|lactat|uric/,
  /target|ziel|cible|objeti|goal|threshold|limit|alert|alarm|sensitiv|correction|\bisf\b/,
  /average|\b(avg|mean|median|min|max|minimum|maximum|sd)\b|deviation/,
  /delta|change|diff|\brise\b|trend|\brate\b|predict|forecast/,
  /\b(tab(let)?s?|gels?)\b|eaten|intake|added|treatment/,
  /bwz|bolus|input|eingabe|[ck]alib|\bid\b|serial|status|range|categor|source|^units? bg/,
);

export const SENSOR_NAME =
  /sensor|capteur|cgm|\b(sgv?|egv|cbg)\b|histori|verlauf|scan|numerisation|estim/;
export const METER_NAME =
  /\bmeter\b|finger|strip|streifen|bandelette|\btira\b|capill?a|\b(bgm|s?mbg)\b|[ck]alib|etalonn/;

export const TIME_NAME = joinPatterns(
  /date|time|\b(day|when|at|ts|epoch|unix|utc)\b/,
  /datum|zeit|heure|horodat|fecha|orario|giorno|tijd|czas|aika|\b(tag|dat[ao]|h?ora|tid\w*|klo\w*)\b|дата|время/,
);

export const PLAIN_TIME_NAME = /^(date|time|date ?\/? ?time|time ?stamp)$/;

/** Times in a row other than the one at which the reading was taken. */
export const OTHER_TIME_NAME = joinPatterns(
  /duration|dauer|duree|birth|\bdob\b|transmit|internal|system|previous|\b(new|end)\b/,
  /creat|upload|download|sync|updat|modif|export/,
);

export const RECORD_TYPE_NAME = /\b(type|tipo|kind)\b|typ$|ereignisart|^(device|source|method)$/;

export const NOTE_NAME = /note|notiz|comment|remark/;
