import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';

/** Returns whether the phone has a network connection, or undefined until that is known. */
export function useIsOnline(): boolean | undefined {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState<boolean>();

  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);

  return isOnline;
}
