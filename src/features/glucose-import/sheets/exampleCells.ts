import { truncateText } from '@/domain/text';

import type { Column } from '../reader/types';

const MAX_EXAMPLES_LENGTH = 40;

/** Lists distinct cells from the table's first rows, as many as fit on about one line. */
export function formatExampleCells(columns: Column[], maxCount = 5): string {
  const cells = [...new Set(columns.flatMap((column) => column.leadingCells.filter(Boolean)))];
  const [firstCell, ...otherCells] = cells.slice(0, maxCount);
  if (firstCell === undefined) return 'Empty in the first rows';

  let text = truncateText(firstCell, MAX_EXAMPLES_LENGTH);
  for (const cell of otherCells) {
    if (text.length + cell.length < MAX_EXAMPLES_LENGTH) text += ` · ${cell}`;
  }
  return text;
}
