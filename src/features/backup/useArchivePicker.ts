import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';
import type { PickedDocument } from '@/services/device/types';

import { type Archive, openArchive } from './archiveReader';

type Selection = { archive: Archive } | { error: unknown };

export interface ArchivePicker {
  /** Dismissing the system's picker keeps the previous selection. */
  selection: Selection | null;
  isPicking: boolean;
  pickArchive: () => Promise<void>;
}

/** Lets the user choose an export, and deletes the app's copy of it when it is no longer selected. */
export function useArchivePicker(): ArchivePicker {
  const { documents } = useServices();
  const [document, setDocument] = useState<PickedDocument | null>(null);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const isPickingRef = useRef(false);
  useEffect(() => () => document?.deleteCopy(), [document]);

  async function pickArchive(): Promise<void> {
    // The system rejects a second picker, which a double tap would open.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    setIsPicking(true);
    try {
      const pickedDocument = await documents.pickDocument();
      if (!pickedDocument) return;
      setDocument(pickedDocument);
      setSelection({ archive: await openArchive(pickedDocument) });
    } catch (error) {
      setSelection({ error });
    } finally {
      isPickingRef.current = false;
      setIsPicking(false);
    }
  }

  return { selection, isPicking, pickArchive };
}
