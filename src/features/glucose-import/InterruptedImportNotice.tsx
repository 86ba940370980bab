import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useRefreshDiary } from '@/hooks/useRefreshDiary';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';

import { getPendingImport } from './pendingImport';

/** Renders nothing unless the app was killed during the last import. */
export function InterruptedImportNotice(): ReactNode {
  const pendingImport = getPendingImport(useServices().preferenceStorage, useDiary().userId);
  const refreshDiary = useRefreshDiary();
  if (!useDiaryQuery(['interruptedImport'], pendingImport.wasInterrupted)) return null;

  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      message="Your last glucose import was interrupted, so nothing was added. Import the file again."
      actions={[{ label: 'Dismiss', onPress: () => void pendingImport.clear().then(refreshDiary) }]}
    />
  );
}
