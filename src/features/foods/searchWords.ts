import { normalizeText } from '@/domain/text';

const MIN_WORD_LENGTH_FOR_STEMMING = 4;
const LEADING_AMOUNT_PATTERN =
  /^\s*((\d+|an?)\s+)?((slice|piece|bowl|cup|glass|can|plate)s?\s+of\s+)?(?=\S)/i;

/** Gives the singular and plural the same form: "berry" and "berries" both become "berri". */
function stemWord(word: string): string {
  if (word.length < MIN_WORD_LENGTH_FOR_STEMMING) return word;
  return word
    .replace(/(ies|ie|y)$/, 'i')
    .replace(/(o|ch|sh)es$/, '$1')
    .replace(/([^s])s$/, '$1');
}

export function splitIntoSearchWords(text: string): string[] {
  const words = normalizeText(text)
    .replace(/'/g, '')
    .match(/[^\s,()/&-]+/g);
  return words?.map(stemWord) ?? [];
}

/** "2 slices of bread" becomes "bread". */
export function removeLeadingAmount(query: string): string {
  return query.replace(LEADING_AMOUNT_PATTERN, '');
}
