import { ImportError } from './ImportError';
import { getCell } from './rowParsers';
import type { Table } from './table';
import type { Column } from './types';
import { MAX_MMOL_L } from './units';
import { isNumberCell } from './valueCells';
import { NOTE_NAME } from './vocabulary';

const SPLIT_DECIMAL = /^\d+,\d\d?$/;

interface SplitDecimalDetector {
  /** Throws `ImportError` if `row` alone shows that its cell in `column` is part of a decimal. */
  checkRow: (row: string[], column: Column) => void;
  /** Returns two adjacent cells that could be one decimal, unless the checked rows rule that out. */
  getAmbiguousText: () => string | undefined;
}

/** Returns the first two adjacent `cells` that could be one decimal, joined by their comma. */
function findSplitText(cells: string[]): string | undefined {
  return cells
    .map((cell, index) => `${cell},${cells[index + 1] ?? ''}`.trim())
    .find((text) => SPLIT_DECIMAL.test(text));
}

/** Detects an unquoted "11,8" that has become two cells, one of which would be read as the value. */
export function createSplitDecimalDetector(table: Table): SplitDecimalDetector {
  let ambiguousText: string | undefined;
  let hasDecimalValue = false;
  let hasShortRow = false;

  function checkRow(row: string[], column: Column): void {
    if (table.delimiter !== ',') return;
    const { index } = column;
    const cell = getCell(row, column);
    hasDecimalValue ||= /\d[.,]\d/.test(cell);
    hasShortRow ||= row.length < table.headerCellCount;
    if (!/^\d+$/.test(cell)) return;

    // A split in or before `column` moves a number into the next column.
    const nextCell = row[index + 1]?.trim() ?? '';
    const hasExtraCell = row.length > table.headerCellCount;
    if (!hasExtraCell && !isNumberCell(nextCell)) return;
    const isNumberUnexpected =
      index + 1 === table.headerCellCount || NOTE_NAME.test(table.columns[index + 1]?.name ?? '');
    const hasDisplacedMgDl = isNumberUnexpected && Number(nextCell) >= MAX_MMOL_L;
    const earlierText = hasDisplacedMgDl && findSplitText(row.slice(0, index + 1));
    if (earlierText) throw new ImportError('splitDecimal', earlierText);
    if (cell.length > 2) return;

    const splitText =
      findSplitText(row.slice(index, index + 2)) ?? findSplitText(row.slice(index - 1, index + 1));
    if (!splitText) return;
    if (hasExtraCell || (isNumberUnexpected && Number(cell) < MAX_MMOL_L)) {
      throw new ImportError('splitDecimal', splitText);
    }
    // A product writes every cell of a reading's row, so a split would add an extra cell.
    if (table.format.productName === null) ambiguousText ??= splitText;
  }

  return {
    checkRow,
    getAmbiguousText: () => (hasShortRow || !hasDecimalValue ? ambiguousText : undefined),
  };
}
