import type { ReactNode } from 'react';

import { hasImportBatch } from '@/db/importBatchRepository';
import { Notice } from '@/design-system';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useRefreshDiary } from '@/hooks/useRefreshDiary';
import { useDiary } from '@/providers/DiaryProvider';
import { getOperationMarker } from '@/providers/operationMarkers';
import { useServices } from '@/providers/ServicesContext';

/** Renders nothing unless the app was killed during the last import. */
export function InterruptedImportNotice(): ReactNode {
  const marker = getOperationMarker(useServices().preferenceStorage, useDiary().userId, 'import');
  const refreshDiary = useRefreshDiary();
  const wasInterrupted = useDiaryQuery(['interruptedImport'], async (database) => {
    const batchId = marker.getValue();
    return batchId !== null && !(await hasImportBatch(database, batchId));
  });
  if (!wasInterrupted) return null;

  return (
    <Notice
      tone="warning"

      message="Your last glucose import was interrupted, so nothing was added. Import the file again."
      actions={[{ label: 'Dismiss', onPress: () => void marker.clear().then(refreshDiary) }]}
    />
  );
}
