import { parseChunk } from './csvChunks';
import { isDateCell } from './dateCells';
import { EXPORT_FORMATS, type ExportFormat, findFormat } from './formats';
import { ImportError } from './ImportError';
import type { Column } from './types';
import { isNumberCell, parseValue } from './valueCells';
import {
  findUnit,
  GENERIC_VALUE_NAME,
  GLUCOSE_NAME,
  normalizeLabel,
  TIME_NAME,
} from './vocabulary';

const DELIMITERS = [',', ';', '\t', '|'];
const LEADING_TEXT_LENGTH = 65_536;
const LEADING_ROW_COUNT = 120;
const MAX_HEADER_ROW_INDEX = 40;
const MAX_COLUMN_COUNT = 300;
/** The score of a row that names both a time and a value. */
const CERTAIN_HEADER_SCORE = 4;

export interface Table {
  text: string;
  delimiter: string;
  /** The number of rows up to and including the header, without blank rows. */
  preambleRowCount: number;
  headerCellCount: number;
  columns: Column[];
  format: ExportFormat;
}

interface HeaderCandidate {
  delimiter: string;
  labels: string[];
  preambleRowCount: number;
  dataRows: string[][];
  score: number;
}

function parseLeadingRows(text: string, delimiter: string): string[][] {
  let rows: string[][] = [];
  for (let index = 0; index < text.length && rows.length < LEADING_ROW_COUNT;) {
    const chunk = parseChunk(text, delimiter, index);
    rows = rows.concat(chunk.rows);
    index = chunk.endIndex;
  }
  return rows
    .slice(0, LEADING_ROW_COUNT)
    .map((row) => row.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim()));
}

function isDataRow(row: string[]): boolean {
  return row.some(isDateCell) && row.some((cell) => !isDateCell(cell) && parseValue(cell) !== null);
}

function scoreHeader(row: string[], nextRow: string[] = []): number {
  const labels = row.filter(Boolean);
  if (labels.length < 2 || labels.some((cell) => isNumberCell(cell) || isDateCell(cell))) return 0;
  const names = row.map(normalizeLabel);
  const hasValueName = names.some(
    (name) => GLUCOSE_NAME.test(name) || GENERIC_VALUE_NAME.test(name) || findUnit(name),
  );
  return (
    (findFormat(names).productName === null ? 0 : CERTAIN_HEADER_SCORE) +
    (hasValueName ? 2 : 0) +
    (names.some((name) => TIME_NAME.test(name)) ? 2 : 0) +
    (nextRow.some(isDateCell) ? 1 : 0)
  );
}

function listHeaderCandidates(text: string, delimiter: string): HeaderCandidate[] {
  const rows = parseLeadingRows(text, delimiter);
  const searchedRows = rows.slice(0, MAX_HEADER_ROW_INDEX + 1);
  const dataRowIndex = searchedRows.findIndex(isDataRow);
  const scores = searchedRows.map((row, index) => {
    const score = scoreHeader(row, rows[index + 1]);
    // A preamble can look like data, but a doubtful header below data would hide the rows above it.
    return score >= CERTAIN_HEADER_SCORE || index < dataRowIndex ? score : 0;
  });
  const score = Math.max(0, ...scores);
  if (score === 0 && dataRowIndex === -1) return [];

  const headerIndex = scores.indexOf(score);
  const preambleRowCount = score > 0 ? headerIndex + 1 : dataRowIndex;
  const labels = score > 0 ? (rows[headerIndex] ?? []) : [];
  return [{ delimiter, labels, preambleRowCount, dataRows: rows.slice(preambleRowCount), score }];
}

function buildColumns({ labels, dataRows, score }: HeaderCandidate): Column[] {
  const firstRowText = dataRows.find(isDataRow)?.join('|') ?? '';
  const implicitHeader = EXPORT_FORMATS.map((format) => format.implicitHeader).find(
    (header) => score < CERTAIN_HEADER_SCORE && header?.firstRow.test(firstRowText),
  );
  const columnCount = Math.max(labels.length, ...dataRows.map((row) => row.length));
  return Array.from({ length: columnCount }, (_, index) => {
    const label = (implicitHeader?.labels ?? labels)[index] ?? '';
    const leadingCells = dataRows.map((row) => row[index] ?? '');
    return { index, label, name: normalizeLabel(label), leadingCells };
  });
}

/** Finds the delimiter, header and format from the start of `fileText`. Throws `ImportError`. */
export function detectTable(fileText: string): Table {
  const text = fileText.startsWith('\ufeff') ? fileText.slice(1) : fileText;
  const leadingText = text.slice(0, LEADING_TEXT_LENGTH);
  // UTF-16 read as UTF-8 has a NUL beside each Latin letter.
  if (/\0[^\0]\0[^\0]\0/.test(leadingText)) throw new ImportError('notUtf8');
  if (/^\s*(\[\s*[{[\]]|\{\s*"|<[?!a-z])/i.test(leadingText)) throw new ImportError('markup');
  if (leadingText.trim() === '') throw new ImportError('empty');

  const [header] = DELIMITERS.filter((delimiter) => leadingText.includes(delimiter))
    .flatMap((delimiter) => listHeaderCandidates(leadingText, delimiter))
    .sort(
      (first, second) => second.score - first.score || second.labels.length - first.labels.length,
    );
  if (!header) throw new ImportError(leadingText.includes('\ufffd') ? 'notUtf8' : 'noTable');
  if (header.dataRows.length === 0) throw new ImportError('empty');

  const columns = buildColumns(header);
  const format = findFormat(columns.map((column) => column.name));
  return {
    text: format.hasUnescapedQuotes ? text.replaceAll('"', '') : text,
    delimiter: header.delimiter,
    preambleRowCount: header.preambleRowCount,
    headerCellCount: header.score >= CERTAIN_HEADER_SCORE ? header.labels.length : columns.length,
    columns,
    format,
  };
}
