import { findMeal, updateDraft } from '@/db/mealRepository';
import type { DraftRequestContext } from '@/features/analysis/useDraftRequest';
import { deleteMealFiles } from '@/features/meals/mediaFiles';
import { ServiceError } from '@/services/ServiceError';

/**
 * Replaces the recording of the stored draft `mealId` with its transcript. The draft is unchanged
 * after a failure or an abort. Rejects with the code "no_speech" when the transcript is empty.
 */
export async function transcribeDraft(
  mealId: string,
  { services: { transcription, persistentFiles }, database, ...options }: DraftRequestContext,
): Promise<void> {
  const draft = await findMeal(database, mealId);
  if (!draft?.audioUri) return;

  const uri = persistentFiles.getUri(draft.audioUri);
  const transcript = await transcription.transcribeAudio(uri, options);
  if (transcript === '') throw new ServiceError('no_speech');

  if (options.signal.aborted) return;
  await updateDraft(database, { ...draft, transcript, audioUri: null, pendingAnalysis: 'text' });
  await deleteMealFiles(persistentFiles, [draft.audioUri]);
}
