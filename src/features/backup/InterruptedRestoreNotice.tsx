import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';

import { getPendingRestoreKey } from './pendingRestore';

/** Renders nothing unless the app was killed during the last restore. */
export function InterruptedRestoreNotice(): ReactNode {
  const { preferenceStorage } = useServices();
  const key = getPendingRestoreKey(useDiary().userId);
  const marker = useDiaryQuery([key], async () => preferenceStorage.getItem(key));
  const dismissal = useDiaryMutation({
    write: () => preferenceStorage.removeItem(key),
    failureTitle: 'Could not dismiss this notice',
  });
  if (!marker) return null;

  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      message="Your last restore was interrupted. Start it again in Settings. Nothing is added twice."
      actions={[{ label: 'Dismiss', onPress: dismissal.mutate }]}
    />
  );
}
