import { create } from 'zustand';

import type { ImportCounts, ImportDraft } from './importDraft';
import { createYieldingCheckpoint } from './reader/checkpoints';
import type { Checkpoint } from './reader/types';

export type ImportStep =
  | { name: 'start' }
  | { name: 'reading' }
  | { name: 'refused'; message: string }
  | { name: 'preview' | 'rereading' | 'storing'; draft: ImportDraft }
  | { name: 'summary'; draft: ImportDraft; counts: ImportCounts };

interface ImportState {
  step: ImportStep;
  progressPercent: number;
  /** Aborts the task that is running. */
  controller: AbortController | null;
}

const INITIAL_STATE: ImportState = {
  step: { name: 'start' },
  progressPercent: 0,
  controller: null,
};

/** The state of the Import screen, which its sheets share. */
export const useImportStore = create<ImportState>(() => INITIAL_STATE);

export function abortImportTask(): void {
  useImportStore.getState().controller?.abort();
}

/** Also releases the file's text, which holds the person's name. */
export function resetImport(): void {
  abortImportTask();
  useImportStore.setState(INITIAL_STATE);
}

/** Shows `pendingStep`, then the step that `task` returns, unless the state was replaced meanwhile. */
export async function runImportTask(
  pendingStep: ImportStep,
  task: (checkpoint: Checkpoint, signal: AbortSignal) => Promise<ImportStep>,
): Promise<void> {
  abortImportTask();
  const controller = new AbortController();
  useImportStore.setState({ step: pendingStep, progressPercent: 0, controller });
  const checkpoint = createYieldingCheckpoint(
    (progress) => useImportStore.setState({ progressPercent: Math.round(progress * 100) }),
    controller.signal,
  );
  const step = await task(checkpoint, controller.signal);
  if (useImportStore.getState().controller === controller) {
    useImportStore.setState({ step, controller: null });
  }
}
