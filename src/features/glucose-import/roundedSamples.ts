import { addSeconds } from 'date-fns/addSeconds';

import type { Database } from '@/db/database';
import { listSamples } from '@/db/readingRepository';
import type { GlucoseSample } from '@/domain/glucose';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

import type { Checkpoint } from './reader/types';

const CHUNK_SIZE = 1000;

function getRoundedKey({ takenAt, valueMgDl }: GlucoseSample): string {
  return `${Math.floor(Date.parse(takenAt) / 1000)} ${Math.round(valueMgDl)}`;
}

/**
 * Replaces each of `samples`, which are oldest first, with the stored reading that rounds to it, if
 * there is one. It then counts as a duplicate.
 */
export async function restoreRoundedSamples(
  database: Database,
  samples: GlucoseSample[],
  checkpoint: Checkpoint,
): Promise<GlucoseSample[]> {
  const restoredSamples: GlucoseSample[] = [];
  for (const chunk of splitIntoChunks(samples, CHUNK_SIZE)) {
    const storedSamples = await listSamples(database, {
      start: new Date(chunk[0]?.takenAt ?? 0),
      end: addSeconds(chunk.at(-1)?.takenAt ?? 0, 1),
    });
    const storedByKey = new Map(storedSamples.map((sample) => [getRoundedKey(sample), sample]));
    for (const sample of chunk)
      restoredSamples.push(storedByKey.get(getRoundedKey(sample)) ?? sample);
    await checkpoint(restoredSamples.length / samples.length);
  }
  return restoredSamples;
}
