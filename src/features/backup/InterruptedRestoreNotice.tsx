import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useRefreshDiary } from '@/hooks/useRefreshDiary';
import { useDiary } from '@/providers/DiaryProvider';
import { getOperationMarker } from '@/providers/operationMarkers';
import { useServices } from '@/providers/ServicesContext';

/** Renders nothing unless the app was killed during the last restore. */
export function InterruptedRestoreNotice(): ReactNode {
  const marker = getOperationMarker(useServices().preferenceStorage, useDiary().userId, 'restore');
  const refreshDiary = useRefreshDiary();
  if (!useDiaryQuery(['interruptedRestore'], async () => marker.getValue())) return null;

  return (
    <Notice
      tone="warning"
      message="Your last restore was interrupted. Start it again in Settings. Nothing is added twice."
      actions={[{ label: 'Dismiss', onPress: () => void marker.clear().then(refreshDiary) }]}
    />
  );
}
