import { millisecondsInMinute } from 'date-fns/constants';

import type { InstantPair } from './timeZones';
import type { Measurement } from './types';

const MAX_COUNTER_DRIFT_MS = 10 * millisecondsInMinute;

export interface TimedMeasurement extends InstantPair {
  measurement: Measurement;
}

/** Returns the instant at which the device's counter was 0, or NaN if the row has no counter. */
function getCounterStartMs(instantMs: number, { time }: Measurement): number {
  return instantMs - (time.counterSeconds ?? NaN) * 1000;
}

/** Compares each counter with those of `anchors`. Returns null if that decides no row. */
function findSecondPassByCounter(
  run: TimedMeasurement[],
  anchors: TimedMeasurement[],
): TimedMeasurement[] | null {
  const startsMs = anchors.map((anchor) => getCounterStartMs(anchor.earlierMs, anchor.measurement));
  const matchesAnchor = (instantMs: number, measurement: Measurement): boolean =>
    startsMs.some(
      (startMs) =>
        Math.abs(getCounterStartMs(instantMs, measurement) - startMs) < MAX_COUNTER_DRIFT_MS,
    );
  const secondPass = run.filter((entry) => matchesAnchor(entry.laterMs, entry.measurement));
  const hasFirstPass = run.some((entry) => matchesAnchor(entry.earlierMs, entry.measurement));
  return hasFirstPass || secondPass.length > 0 ? secondPass : null;
}

/** `run` is oldest first. The second pass starts where time steps back, or repeats each time. */
function findSecondPassByOrder(run: TimedMeasurement[]): TimedMeasurement[] {
  const stepIndex = run.findIndex(
    (entry, index) => entry.earlierMs < (run[index - 1]?.earlierMs ?? -Infinity),
  );
  if (stepIndex !== -1) return run.slice(stepIndex);

  const isRepeat = (entry: TimedMeasurement, index: number): boolean =>
    entry.earlierMs === run[index - 1]?.earlierMs;
  const hasDistinctRepeat = run.some(
    (entry, index) =>
      isRepeat(entry, index) &&
      entry.measurement.value.amount !== run[index - 1]?.measurement.value.amount,
  );
  return hasDistinctRepeat ? run.filter(isRepeat) : [];
}

/** Returns the entries of `series`, which is in file order, taken after the clocks went back. */
export function findSecondPasses(series: TimedMeasurement[]): Set<TimedMeasurement> {
  const isNewestFirst = (series[0]?.earlierMs ?? 0) > (series.at(-1)?.earlierMs ?? 0);
  const secondPasses = new Set<TimedMeasurement>();
  let run: TimedMeasurement[] = [];

  series.forEach((entry, index) => {
    const shiftMs = entry.laterMs - entry.earlierMs;
    if (shiftMs === 0) return;
    run.push(entry);
    const next = series[index + 1];
    const isNextInRun =
      next &&
      next.laterMs !== next.earlierMs &&
      Math.abs(next.earlierMs - entry.earlierMs) < shiftMs;
    if (isNextInRun) return;

    const anchors = [series[index - run.length], next].filter((anchor) => anchor !== undefined);
    const secondPass =
      findSecondPassByCounter(run, anchors) ??
      findSecondPassByOrder(isNewestFirst ? run.reverse() : run);
    for (const laterEntry of secondPass) secondPasses.add(laterEntry);
    run = [];
  });
  return secondPasses;
}
