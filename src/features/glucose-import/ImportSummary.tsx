import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, StatusMessage } from '@/design-system';
import { formatNumber } from '@/domain/numbers';

import { formatSampleSpan } from './choiceLabels';
import type { ImportCounts, ImportDraft } from './importDraft';
import { resetImport } from './importStore';
import { countSkippedRows } from './reader/skippedRows';
import { SkippedRowList } from './SkippedRowList';

interface ImportSummaryProps {
  draft: ImportDraft;
  counts: ImportCounts;
}

export function ImportSummary({ draft, counts }: ImportSummaryProps): ReactNode {
  const skippedCount = countSkippedRows(counts.skippedRows);
  return (
    <>
      <StatusMessage
        icon="check"
        tone="success"
        title={`${formatNumber(counts.newCount)} imported, ${formatNumber(skippedCount)} skipped`}
        message={formatSampleSpan(draft.result.samples)}
      />
      <SkippedRowList skippedRows={counts.skippedRows} />
    </>
  );
}

export function ImportSummaryFooter({ draft }: { draft: ImportDraft }): ReactNode {
  const takenAt = draft.result.samples.at(-1)?.takenAt;
  return (
    <>
      <Button
        label="View readings"
        onPress={() => router.dismissTo({ pathname: '/glucose', params: { takenAt } })}
      />
      <Button variant="text" label="Import more or undo" onPress={resetImport} />
    </>
  );
}
