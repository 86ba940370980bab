import type { ReactNode } from 'react';

import { Button, TotalBar } from '@/design-system';
import { formatCount } from '@/domain/numbers';

import type { ImportDraft } from './importDraft';
import { countSkippedRows } from './reader/skippedRows';
import type { RequiredChoice } from './reader/types';
import { openChoiceSheet } from './sheets/openChoiceSheet';
import { useImportActions } from './useImportActions';

const REQUIRED_CHOICE_LABELS: Record<RequiredChoice, string> = {
  timeColumns: 'Choose the time columns',
  valueColumns: 'Choose the value column',
  unit: 'Choose the unit',
  dateOrder: 'Choose the date order',
};

interface PreviewFooterProps {
  draft: ImportDraft;
  isRereading: boolean;
}

export function PreviewFooter({ draft, isRereading }: PreviewFooterProps): ReactNode {
  const { confirmImport } = useImportActions();
  const [requiredChoice] = draft.result.requiredChoices;
  if (requiredChoice) {
    return (
      <Button
        label={REQUIRED_CHOICE_LABELS[requiredChoice]}
        isLoading={isRereading}
        onPress={() => openChoiceSheet(requiredChoice)}
      />
    );
  }

  const { newCount, skippedRows } = draft.counts;
  const skippedCount = countSkippedRows(skippedRows);
  return (
    <TotalBar
      caption={
        skippedCount === 0 ? 'Nothing skipped' : `${formatCount(skippedCount, 'row')} skipped`
      }
      total={newCount === 0 ? 'Nothing new' : formatCount(newCount, 'reading')}
    >
      <Button
        label="Import"
        isDisabled={newCount === 0}
        isLoading={isRereading}
        onPress={confirmImport}
      />
    </TotalBar>
  );
}
