import { useEffect, useEffectEvent, useState } from 'react';

import { useRefreshDiary } from '@/hooks/useRefreshDiary';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';
import { useSession } from '@/providers/SessionProvider';
import { getErrorCode } from '@/services/ServiceError';

import { analyzeDraft } from './analyzeDraft';

interface DraftAnalysis {
  /** Null while the request is pending. */
  errorCode: string | null;
  retryAnalysis: () => void;
}

/** Analyzes the draft while the component is mounted. A new token starts a new attempt. */
export function useDraftAnalysis(mealId: string, onSuccess: () => void): DraftAnalysis {
  const services = useServices();
  const { database } = useDiary();
  const token = useSession().session?.token ?? '';
  const refreshDiary = useRefreshDiary();
  const [retryCount, setRetryCount] = useState(0);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  const handleSuccess = useEffectEvent(() => {
    refreshDiary();
    onSuccess();
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    analyzeDraft(services, database, mealId, { token, signal }).then(
      () => {
        if (!signal.aborted) handleSuccess();
      },
      (error: unknown) => {
        if (!signal.aborted) setErrorCode(getErrorCode(error) ?? 'storage_failed');
      },
    );
    return () => {
      controller.abort();
      setErrorCode(null);
    };
  }, [services, database, mealId, token, retryCount]);

  return { errorCode, retryAnalysis: () => setRetryCount(retryCount + 1) };
}
