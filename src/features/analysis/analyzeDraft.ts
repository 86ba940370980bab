import { findMeal, updateDraft } from '@/db/mealRepository';
import { getProfile } from '@/db/profileRepository';
import { ServiceError } from '@/services/ServiceError';

import { applyAnalysis } from './applyAnalysis';
import type { DraftRequestContext } from './useDraftRequest';

/**
 * Analyzes the stored draft `mealId` and stores the result. The draft is unchanged after a failure
 * or an abort. Rejects with the code "no_items" when the response has no valid item.
 */
export async function analyzeDraft(
  mealId: string,
  { services, database, ...options }: DraftRequestContext,
): Promise<void> {
  const { analysis, persistentFiles, createId } = services;
  const draft = await findMeal(database, mealId);
  if (!draft?.pendingAnalysis) return;

  const text = draft.transcript ?? '';
  const result =
    draft.pendingAnalysis === 'image' && draft.photoUri
      ? await analysis.analyzeImage(persistentFiles.getUri(draft.photoUri), text, options)
      : await analysis.analyzeText(text, options);
  if (result.items.length === 0) throw new ServiceError('no_items');

  const { subtractsFiber } = await getProfile(database);
  if (options.signal.aborted) return;
  await updateDraft(database, applyAnalysis(draft, result, { subtractsFiber, createId }));
}
