import type { ReactNode } from 'react';

import { IconTile, ListCard, ListRow, Notice } from '@/design-system';
import { formatCount, sumValues } from '@/domain/numbers';
import { truncateText } from '@/domain/text';

import { formatSampleSpan } from './choiceLabels';
import { ChoiceList } from './ChoiceList';
import { FirstReadings } from './FirstReadings';
import type { ImportDraft } from './importDraft';
import { describeSkippedRows, REQUIRED_CHOICE_MESSAGES } from './importMessages';
import { SkippedRowList } from './SkippedRowList';

const MAX_FILE_NAME_LENGTH = 60;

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
      {warning !== '' && <Notice tone="warning" icon="alert-outline" message={warning} />}
      {result.samples.length > 0 && counts.newCount === 0 && (
        <Notice
          tone="success"
          icon="check"
          message="The readings in this file are already in your diary."
        />
      )}
    </>
  );
}

interface ImportPreviewProps {
  draft: ImportDraft;
  onChooseFile: () => void;
}

export function ImportPreview({ draft, onChooseFile }: ImportPreviewProps): ReactNode {
  const { productName } = draft.table.format;
  const title = productName ? `${productName} export` : 'Spreadsheet';
  const details = [
    truncateText(draft.fileName, MAX_FILE_NAME_LENGTH),
    formatSampleSpan(draft.result.samples),
  ].filter(Boolean);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="file-check-outline" />}
          titleVariant="label"
          title={title}
          subtitle={details.join('\n')}
          accessibilityLabel={[title, ...details, 'Choose another file'].join(', ')}
          hasChevron
          onPress={onChooseFile}
        />
      </ListCard>
      <PreviewNotice draft={draft} />
      <ChoiceList draft={draft} />
      <FirstReadings result={draft.result} />
      <SkippedRowList skippedRows={draft.counts.skippedRows} />
    </>
  );
}
