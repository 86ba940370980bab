import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { formatCount, sumValues } from '@/domain/numbers';

import { ChoiceList } from './ChoiceList';
import { FileCard } from './FileCard';
import { FirstReadings } from './FirstReadings';
import type { ImportDraft } from './importDraft';
import { describeSkippedRows, REQUIRED_CHOICE_MESSAGES } from './importMessages';
import { SkippedRowList } from './SkippedRowList';

function PreviewNotice({ draft: { result, counts } }: { draft: ImportDraft }): ReactNode {
  const doubtfulRows = describeSkippedRows(counts.skippedRows).filter((row) => row.needsAttention);
  const doubtfulCount = sumValues(doubtfulRows.map((row) => row.count));

  let warning = result.requiredChoices.map((choice) => REQUIRED_CHOICE_MESSAGES[choice]).join(' ');
  if (result.samples.length === 0) warning ||= 'No readings found. Check the columns and the unit.';
  if (doubtfulCount > 0) {
    warning ||= `${formatCount(doubtfulCount, 'row')} cannot be imported. The reasons are below.`;
  }
  return (
    <>
      {warning !== '' && <Notice tone="warning" message={warning} />}
      {result.samples.length > 0 && counts.newCount === 0 && (
        <Notice
          tone="success"

          message="You have added the readings in this file before."
        />
      )}
    </>
  );
}

export function ImportPreview({ draft }: { draft: ImportDraft }): ReactNode {
  return (
    <>
      <FileCard draft={draft} />
      <PreviewNotice draft={draft} />
      <ChoiceList draft={draft} />
      <FirstReadings result={draft.result} />
      <SkippedRowList skippedRows={draft.counts.skippedRows} />
    </>
  );
}
