import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { Database } from '@/db/database';
import { useRefreshDiary } from '@/hooks/useRefreshDiary';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';
import { useSession } from '@/providers/SessionProvider';
import type { RequestOptions } from '@/services/api/apiClient';
import type { NetworkMonitor } from '@/services/device/types';
import { getErrorCode } from '@/services/ServiceError';
import type { Services } from '@/services/Services';

export interface DraftRequestContext extends Required<RequestOptions> {
  services: Services;
  database: Database;
}

export interface DraftRequest {
  /** Sends the stored draft to the server, and stores the result unless `signal` has aborted. */
  send: (mealId: string, context: DraftRequestContext) => Promise<void>;
  onSuccess?: (mealId: string) => void;
}

interface DraftRequestState {
  /** Null while the request is pending. */
  errorCode: string | null;
  startRequest: () => void;
  cancelRequest: () => void;
}

async function classifyError(error: unknown, network: NetworkMonitor): Promise<string> {
  const code = getErrorCode(error) ?? 'storage_failed';
  return code === 'unreachable' && !(await network.isOnline()) ? 'offline' : code;
}

/** Runs `request`, which must be a constant, whenever the screen gains focus or the network returns. */
export function useDraftRequest(request: DraftRequest, mealId: string): DraftRequestState {
  const services = useServices();
  const { database } = useDiary();
  const token = useSession().session?.token ?? '';
  const refreshDiary = useRefreshDiary();
  const controllerRef = useRef<AbortController>(null);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  const startRequest = useCallback(async () => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorCode(null);
    try {
      await request.send(mealId, { services, database, token, signal });
      refreshDiary();
      if (!signal.aborted) request.onSuccess?.(mealId);
    } catch (error) {
      const code = await classifyError(error, services.network);
      if (!signal.aborted) setErrorCode(code);
    }
  }, [request, mealId, services, database, token, refreshDiary]);

  useFocusEffect(
    useCallback(() => {
      void startRequest();
      return () => controllerRef.current?.abort();
    }, [startRequest]),
  );

  useEffect(() => {
    if (errorCode !== 'offline') return;
    return services.network.subscribe((isOnline) => {
      if (isOnline && !controllerRef.current?.signal.aborted) void startRequest();
    });
  }, [errorCode, services, startRequest]);

  function cancelRequest(): void {
    controllerRef.current?.abort();
    setErrorCode('cancelled');
  }

  return { errorCode, startRequest, cancelRequest };
}
