import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { Checkpoint } from './types';

const SLICE_LENGTH = 1000;
const MAX_BLOCKING_MS = 24;

/** Returns a checkpoint that regularly yields to the event loop, and rejects once `signal` aborts. */
export function createYieldingCheckpoint(
  onProgress: (progress: number) => void,
  signal?: AbortSignal,
): Checkpoint {
  let lastYieldMs = -Infinity;
  return async (progress) => {
    if (!signal?.aborted && performance.now() - lastYieldMs >= MAX_BLOCKING_MS) {
      onProgress(progress);
      await yieldToEventLoop();
      lastYieldMs = performance.now();
    }
    if (signal?.aborted) throw new Error('The operation was aborted');
  };
}

/** Maps a stage's own progress to the part of the whole from `start` to `end`. */
export function scaleCheckpoint(checkpoint: Checkpoint, start: number, end: number): Checkpoint {
  return (progress) => checkpoint(start + progress * (end - start));
}

/** Calls `visit` for each item, and awaits `checkpoint` after each slice. */
export async function visitInSlices<Item>(
  items: Item[],
  checkpoint: Checkpoint,
  visit: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    items.slice(start, start + SLICE_LENGTH).forEach(visit);
    await checkpoint(Math.min(1, (start + SLICE_LENGTH) / items.length));
  }
}
