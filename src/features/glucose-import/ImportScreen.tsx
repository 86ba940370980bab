import { type ReactNode, useEffect } from 'react';

import { Button, Screen, StatusMessage } from '@/design-system';
import { formatCount } from '@/domain/numbers';

import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportStart } from './ImportStart';
import { resetImport, useImportStore } from './importStore';
import { ImportSummary, ImportSummaryFooter } from './ImportSummary';
import { PreviewFooter } from './PreviewFooter';
import { useImportActions } from './useImportActions';

function useStepLayout(): { content: ReactNode; footer?: ReactNode } {
  const step = useImportStore((state) => state.step);
  const { chooseFile } = useImportActions();

  switch (step.name) {
    case 'start':
      return {
        content: <ImportStart />,
        footer: <Button icon="file-outline" label="Choose file" onPress={chooseFile} />,
      };
    case 'reading':
      return {
        content: (
          <ImportProgress
            title="Reading your file"
            message="You will see a preview before anything is added."
          />
        ),
      };
    case 'refused':
      return {
        content: (
          <StatusMessage
            icon="file-alert-outline"
            tone="danger"
            title="Cannot import this file"
            message={step.message}
          />
        ),
        footer: <Button label="Choose another file" onPress={chooseFile} />,
      };
    case 'preview':
    case 'rereading':
      return {
        content: <ImportPreview draft={step.draft} />,
        footer: <PreviewFooter draft={step.draft} isRereading={step.name === 'rereading'} />,
      };
    case 'storing':
      return {
        content: (
          <ImportProgress
            title={`Importing ${formatCount(step.draft.counts.newCount, 'reading')}`}
            message="Keep Farro open. If it stops, nothing is added."
          />
        ),
      };
    case 'summary':
      return {
        content: <ImportSummary draft={step.draft} counts={step.counts} />,
        footer: <ImportSummaryFooter draft={step.draft} />,
      };
  }
}

export function ImportScreen(): ReactNode {
  const { content, footer } = useStepLayout();
  // A new key resets the scroll position for each step.
  const key = useImportStore(({ step }) => (step.name === 'rereading' ? 'preview' : step.name));
  useEffect(() => resetImport, []);

  return (
    <Screen key={key} title="Import CSV" footer={footer}>
      {content}
    </Screen>
  );
}
