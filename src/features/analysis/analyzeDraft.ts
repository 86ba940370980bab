import type { Database } from '@/db/database';
import { findMeal, updateDraft } from '@/db/mealRepository';
import { getProfile } from '@/db/profileRepository';
import type { RequestOptions } from '@/services/api/apiClient';
import { getErrorCode, ServiceError } from '@/services/ServiceError';
import type { Services } from '@/services/Services';

import { applyAnalysis } from './applyAnalysis';

/**
 * Analyzes the stored draft `mealId` and stores the result. The draft is unchanged after a failure
 * or an abort. Rejects with the code "offline" without a network, and "no_items" without a food.
 */
export async function analyzeDraft(
  services: Services,
  database: Database,
  mealId: string,
  options: Required<RequestOptions>,
): Promise<void> {
  const draft = await findMeal(database, mealId);
  if (!draft?.pendingAnalysis) return;

  const result = await services.analysis
    .analyzeText(draft.transcript ?? '', options)
    .catch(async (error: unknown) => {
      const isOffline =
        getErrorCode(error) === 'unreachable' && !(await services.network.isOnline());
      throw isOffline ? new ServiceError('offline') : error;
    });
  if (result.items.length === 0) throw new ServiceError('no_items');

  const { subtractsFiber } = await getProfile(database);
  if (options.signal.aborted) return;
  await updateDraft(
    database,
    applyAnalysis(draft, result, { subtractsFiber, createId: services.createId }),
  );
}
