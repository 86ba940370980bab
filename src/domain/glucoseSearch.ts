import type { TimeRange } from './dates';
import type { GlucoseSample } from './glucose';

/** Returns the index of the first sample taken at or after `time`, by binary search. */
function findLowerBound(samples: readonly GlucoseSample[], time: Date): number {
  const timestamp = time.toISOString();
  let lowIndex = 0;
  let highIndex = samples.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((samples[middleIndex]?.takenAt ?? timestamp) < timestamp) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the part of `samples`, which are sorted oldest first, that lies in `range`. */
export function sliceSamples(samples: readonly GlucoseSample[], range: TimeRange): GlucoseSample[] {
  return samples.slice(findLowerBound(samples, range.start), findLowerBound(samples, range.end));
}

/** Returns the first sample with the lowest finite cost. */
function findMinimum(
  samples: readonly GlucoseSample[],
  getCost: (sample: GlucoseSample) => number,
): GlucoseSample | null {
  let minimumSample: GlucoseSample | null = null;
  let minimumCost = Infinity;
  for (const sample of samples) {
    const cost = getCost(sample);
    if (cost >= minimumCost) continue;
    minimumSample = sample;
    minimumCost = cost;
  }
  return minimumSample;
}

/** A flagged sample ranks beyond a measured one of the same value. */
function getRank({ valueMgDl, sensorLimitFlag }: GlucoseSample): number {
  if (!sensorLimitFlag) return valueMgDl;
  return valueMgDl + (sensorLimitFlag === 'high' ? 0.5 : -0.5);
}

export function findHighestSample(samples: readonly GlucoseSample[]): GlucoseSample | null {
  return findMinimum(samples, (sample) => -getRank(sample));
}

export function findLowestSample(samples: readonly GlucoseSample[]): GlucoseSample | null {
  return findMinimum(samples, getRank);
}

export function findNearestSample(
  samples: readonly GlucoseSample[],
  time: Date,
  toleranceMs = Infinity,
): GlucoseSample | null {
  return findMinimum(samples, (sample) => {
    const distanceMs = Math.abs(Date.parse(sample.takenAt) - time.getTime());
    return distanceMs <= toleranceMs ? distanceMs : Infinity;
  });
}
