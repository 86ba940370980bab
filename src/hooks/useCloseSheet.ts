import { router } from 'expo-router';
import { useRef } from 'react';

import { useDiscardGuard } from './useDiscardGuard';

/**
 * Asks before a sheet with changes is dismissed. Returns a function that calls `deliverResult` and
 * closes the sheet, once: the sheet still receives taps during its exit transition.
 */
export function useCloseSheet(hasChanges: boolean): (deliverResult?: () => void) => void {
  const isClosingRef = useRef(false);
  const disableGuard = useDiscardGuard({
    hasChanges,
    isSheet: true,
    title: 'Discard your changes?',
    message: 'They have not been applied.',
  });

  return function closeSheet(deliverResult) {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    deliverResult?.();
    disableGuard();
    router.back();
  };
}
