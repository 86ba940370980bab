import type { DiaryCounts } from '@/db/diaryRepository';

/** The approximate time that a meal and a photo take, in units of one reading. */
const MEAL_COST = 20;
const PHOTO_COST = 200;

export interface ProgressOptions {
  /** Receives a whole number from 0 to 100. */
  onProgress?: (percent: number) => void;
  signal?: AbortSignal;
}

/** Records completed work. Throws once the operation's signal is aborted. */
export type AdvanceProgress = (completedCounts: Partial<DiaryCounts>) => void;

function getCost({
  mealCount = 0,
  photoCount = 0,
  readingCount = 0,
}: Partial<DiaryCounts>): number {
  return mealCount * MEAL_COST + photoCount * PHOTO_COST + readingCount;
}

export function trackProgress(
  totalCounts: DiaryCounts,
  { onProgress, signal }: ProgressOptions,
): AdvanceProgress {
  const totalCost = Math.max(getCost(totalCounts), 1);
  let completedCost = 0;
  return (completedCounts) => {
    if (signal?.aborted) throw new Error('The operation was aborted');
    completedCost += getCost(completedCounts);
    onProgress?.(Math.min(Math.floor((100 * completedCost) / totalCost), 100));
  };
}
