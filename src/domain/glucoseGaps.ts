import { millisecondsInMinute } from 'date-fns/constants';

import type { GlucoseSample } from './glucose';

/** No line is drawn between samples that are further apart. */
const MAX_GAP_MS = 45 * millisecondsInMinute;

/** Splits `samples`, sorted oldest first, wherever two are more than 45 minutes apart. */
export function splitAtGaps<Sample extends { takenAt: string }>(
  samples: readonly Sample[],
): Sample[][] {
  const segments: Sample[][] = [];
  let previousTimeMs = -Infinity;
  for (const sample of samples) {
    const timeMs = Date.parse(sample.takenAt);
    if (timeMs - previousTimeMs > MAX_GAP_MS) segments.push([]);
    segments.at(-1)?.push(sample);
    previousTimeMs = timeMs;
  }
  return segments;
}

/** Returns the runs of sensor samples that a chart joins with a line. */
export function listSensorSegments(samples: readonly GlucoseSample[]): GlucoseSample[][] {
  return splitAtGaps(samples.filter((sample) => sample.deviceKind === 'sensor'));
}
