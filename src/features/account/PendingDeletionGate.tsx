import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';

import { resumePendingDeletions } from './accountDeletion';
import { listPendingDeletions } from './pendingDeletions';

/** Finishes interrupted account deletions behind the splash screen, then renders `children`. */
export function PendingDeletionGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [isResuming, setIsResuming] = useState(
    () => listPendingDeletions(services.secureStorage).length > 0,
  );

  useEffect(() => {
    if (isResuming) void resumePendingDeletions(services).finally(() => setIsResuming(false));
  }, [isResuming, services]);

  return isResuming ? null : children;
}
