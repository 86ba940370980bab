import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Returns a function to call after a database write, which makes every screen read again. */
export function useRefreshDiary(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    // Unused results are removed, so that a screen opened later never starts with an old figure.
    queryClient.removeQueries({ type: 'inactive' });
    // Invalidating does not restart a first load, which may have read some rows before the write.
    void queryClient.cancelQueries();
    void queryClient.invalidateQueries();
  }, [queryClient]);
}
