import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ProgressOptions } from './progress';

export interface CancelableTask<Result> {
  /** Does nothing while the task is running. */
  start: () => void;
  cancel: () => void;
  isRunning: boolean;
  percent: number;
  result: Result | null;
  error: Error | null;
}

/** Runs a long task that reports progress. Leaving the screen cancels it, which is not an error. */
export function useCancelableTask<Result>(
  runTask: (options: Required<ProgressOptions>) => Promise<Result>,
): CancelableTask<Result> {
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn(signal: AbortSignal) {
      try {
        return await runTask({ signal, onProgress: setPercent });
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      } finally {
        controllerRef.current = null;
      }
    },
  });

  return {
    start() {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setPercent(0);
      mutation.mutate(controllerRef.current.signal);
    },
    cancel: () => controllerRef.current?.abort(),
    isRunning: mutation.isPending,
    percent,
    result: mutation.data ?? null,
    error: mutation.error,
  };
}
