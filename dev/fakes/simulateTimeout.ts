import { ServiceError } from '@/services/ServiceError';

/** Rejects as a request does that gets no response within `timeoutMs`, or that `signal` aborts. */
export function simulateTimeout(
  timeoutMs: number,
  signal: AbortSignal | undefined,
): Promise<never> {
  return new Promise((_resolve, reject) => {
    const timer = setTimeout(() => reject(new ServiceError('timeout')), timeoutMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new ServiceError('cancelled'));
    });
  });
}
