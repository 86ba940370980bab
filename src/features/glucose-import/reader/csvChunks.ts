import Papa, { type ParseResult } from 'papaparse';

import { ImportError } from './ImportError';

const CHUNK_LENGTH = 32_768;
const MAX_CHUNK_LENGTH = 1_000_000;
const MAX_LINE_BREAKS_IN_CELL = 100;
const MAX_STRAY_QUOTE_COUNT = 200;

export interface CsvChunk {
  /** Cells are not trimmed, and rows without any text are left out. */
  rows: string[][];
  /** The index in the text at which the next chunk starts. */
  endIndex: number;
  hasStrayQuote: boolean;
}

function findLineEnd(text: string, fromIndex: number): number {
  const lineBreakPattern = /[\r\n]+/g;
  lineBreakPattern.lastIndex = fromIndex;
  return lineBreakPattern.test(text) ? lineBreakPattern.lastIndex : text.length;
}

function parseCsv(text: string, delimiter: string): ParseResult<string[]> {
  if (text.length > MAX_CHUNK_LENGTH) throw new ImportError('longRow');
  // Papa Parse takes one kind of line end, and no space before an opening quote. Both replacements
  // keep the length, so that the index of an error is also valid in `text`.
  const uniformText = text.replaceAll('\r', '\n').replace(/([,;\t|])( +)"/g, '$2$1"');
  return Papa.parse<string[]>(uniformText, { delimiter, newline: '\n' });
}

/** A spreadsheet that expects another delimiter saves each line as one quoted cell. */
function splitQuotedLine(row: string[], delimiter: string): string[] {
  if (row.length > 1 || !row[0]?.includes(delimiter)) return row;
  return parseCsv(row[0], delimiter).data[0] ?? row;
}

/**
 * Parses about `CHUNK_LENGTH` characters of whole rows. Papa Parse's own chunking copies the rest
 * of the text for each chunk on Hermes, and lets one stray quote consume all later rows.
 */
export function parseChunk(text: string, delimiter: string, startIndex: number): CsvChunk {
  let endIndex = findLineEnd(text, startIndex + CHUNK_LENGTH);
  let result = parseCsv(text.slice(startIndex, endIndex), delimiter);
  let hasStrayQuote = false;

  while (result.errors[0] && !hasStrayQuote) {
    const quoteIndex = startIndex + (result.errors[0].index ?? 1) - 1;
    const closedEndIndex = findQuotedCellEnd(text, delimiter, quoteIndex);
    hasStrayQuote = closedEndIndex <= endIndex;
    endIndex = hasStrayQuote ? findLineEnd(text, quoteIndex) : closedEndIndex;
    const cellIndex = hasStrayQuote ? quoteIndex + 1 : quoteIndex;
    result = parseCsv(
      text.slice(startIndex, quoteIndex) + text.slice(cellIndex, endIndex),
      delimiter,
    );
  }
  const rows = result.data
    .map((row) => splitQuotedLine(row, delimiter))
    .filter((row) => row.some((cell) => cell.trim() !== ''));
  return { rows, endIndex, hasStrayQuote };
}

/** Returns the end of the line on which the quote at `quoteIndex` is validly closed, or -1. */
function findQuotedCellEnd(text: string, delimiter: string, quoteIndex: number): number {
  let endIndex = quoteIndex;
  for (let lineCount = 0; lineCount <= MAX_LINE_BREAKS_IN_CELL; lineCount += 1) {
    endIndex = findLineEnd(text, endIndex);
    const [error] = parseCsv(text.slice(quoteIndex, endIndex), delimiter).errors;
    const isErrorInFirstCell = error?.index === 1;
    if (!isErrorInFirstCell) return endIndex;
    if (error.code !== 'MissingQuotes' || endIndex === text.length) break;
  }
  return -1;
}

export function* parseChunks(text: string, delimiter: string): Generator<CsvChunk> {
  let strayQuoteCount = 0;
  for (let startIndex = 0; startIndex < text.length;) {
    const chunk = parseChunk(text, delimiter, startIndex);
    if (chunk.hasStrayQuote) strayQuoteCount += 1;
    if (strayQuoteCount > MAX_STRAY_QUOTE_COUNT) throw new ImportError('brokenQuotes');
    yield chunk;
    startIndex = chunk.endIndex;
  }
}
