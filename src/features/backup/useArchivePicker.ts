import { useEffect, useState } from 'react';

import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/providers/ServicesContext';
import type { PickedDocument } from '@/services/device/types';

import { type Archive, openArchive } from './archiveReader';

type Selection = { archive: Archive } | { error: unknown };

export interface ArchivePicker {
  /** Dismissing the system's picker keeps the previous selection. */
  selection: Selection | null;
  isPicking: boolean;
  pickArchive: () => void;
}

/** Lets the user choose an export, and deletes the app's copy of it when it is no longer selected. */
export function useArchivePicker(): ArchivePicker {
  const { documents } = useServices();
  const [document, setDocument] = useState<PickedDocument | null>(null);
  const [selection, setSelection] = useState<Selection | null>(null);
  useEffect(() => () => document?.deleteCopy(), [document]);

  // The system rejects a second picker while one is open.
  const picker = useExclusiveMutation({
    async mutationFn() {
      const pickedDocument = await documents.pickDocument();
      if (!pickedDocument) return;
      setDocument(pickedDocument);
      setSelection({ archive: await openArchive(pickedDocument) });
    },
    onError: (error) => setSelection({ error }),
  });

  return { selection, isPicking: picker.isPending, pickArchive: () => picker.mutate() };
}
