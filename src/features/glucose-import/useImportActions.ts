import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useHaptics } from '@/hooks/useHaptics';
import { useProfile } from '@/hooks/useProfile';
import { useRefreshDiary } from '@/hooks/useRefreshDiary';
import { useDiary } from '@/providers/DiaryProvider';
import { getOperationMarker } from '@/providers/operationMarkers';
import { useServices } from '@/providers/ServicesContext';
import { STORAGE_FAILURE_MESSAGE } from '@/providers/storageFailureMessage';
import type { PickedDocument } from '@/services/device/types';

import { createImportDraft, type ImportSource, storeImportDraft } from './importDraft';
import { type ImportStep, runImportTask, useImportStore } from './importStore';
import { readDocumentText } from './reader/documentText';
import { ImportError } from './reader/ImportError';
import { detectTable } from './reader/table';
import { getDeviceTimeZone } from './reader/timeZones';
import type { ImportChoices } from './reader/types';

interface ImportActions {
  chooseFile: () => void;
  changeChoices: (changes: Partial<ImportChoices>) => void;
  confirmImport: () => void;
}

function buildRefusedStep(error: unknown): ImportStep {
  const { message } = error instanceof ImportError ? error : new ImportError('unreadable');
  return { name: 'refused', message };
}

/** The transitions of `useImportStore`. Each one reports its own failure. */
export function useImportActions(): ImportActions {
  const diary = useDiary();
  const { importTimeZone } = useProfile();
  const { documents, preferenceStorage, createId, showDialog } = useServices();
  const playHaptic = useHaptics();
  const refreshDiary = useRefreshDiary();

  function readSource(step: ImportStep, loadSource: () => Promise<ImportSource>): Promise<void> {
    return runImportTask(step, async (checkpoint, signal) => {
      try {
        const draft = await createImportDraft(diary.database, await loadSource(), checkpoint);
        return { name: 'preview', draft };
      } catch (error) {
        return signal.aborted ? { name: 'start' } : buildRefusedStep(error);
      }
    });
  }

  function readDocument(document: PickedDocument): Promise<void> {
    return readSource({ name: 'reading' }, async () => ({
      fileName: document.name,
      table: detectTable(await readDocumentText(document).finally(() => document.deleteCopy())),
      choices: { timeZone: importTimeZone ?? getDeviceTimeZone() },
    }));
  }

  // The system rejects a second picker while one is open.
  const picker = useExclusiveMutation({
    async mutationFn() {
      const document = await documents.pickDocument();
      if (document) await readDocument(document);
    },
    onError: (error) => useImportStore.setState({ step: buildRefusedStep(error) }),
  });

  function changeChoices(changes: Partial<ImportChoices>): void {
    const { step } = useImportStore.getState();
    if (step.name !== 'preview' && step.name !== 'rereading') return;
    const draft = { ...step.draft, choices: { ...step.draft.choices, ...changes } };
    void readSource({ name: 'rereading', draft }, async () => draft);
  }

  function confirmImport(): void {
    const { step } = useImportStore.getState();
    if (step.name !== 'preview') return;
    const { draft } = step;
    const marker = getOperationMarker(preferenceStorage, diary.userId, 'import');
    void runImportTask({ name: 'storing', draft }, async (checkpoint, signal) => {
      try {
        const batchId = createId();
        const counts = await marker.trackOperation(
          () => storeImportDraft(diary, draft, batchId, checkpoint),
          batchId,
        );
        playHaptic('success');
        return { name: 'summary', draft, counts };
      } catch {
        if (signal.aborted) showDialog('Import cancelled', 'Nothing was added to your diary.');
        else showDialog('Could not import the readings', STORAGE_FAILURE_MESSAGE);
        return step;
      } finally {
        refreshDiary();
      }
    });
  }

  return { chooseFile: () => picker.mutate(), changeChoices, confirmImport };
}
