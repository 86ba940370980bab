const NON_ASCII_PATTERN = /[^\s!-~]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Characters that Unicode normalization leaves unchanged. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  '’': "'",
  '‘': "'",
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

function removeAccent(character: string): string {
  return (
    ASCII_EQUIVALENTS[character] ?? character.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '')
  );
}

/** Removes case, accents and repeated white space, so that "Crème  brûlée" equals "creme brulee". */
export function normalizeText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_PATTERN, removeAccent).replace(/\s+/g, ' ').trim();
}

/** Shortens `text` to `maxLength` UTF-16 units with an ellipsis, keeping surrogate pairs whole. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${prefix.trimEnd()}…`;
}
