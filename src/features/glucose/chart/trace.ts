import { curveMonotoneX, line } from 'd3-shape';

import type { GlucoseSample } from '@/domain/glucose';
import { listSensorSegments } from '@/domain/glucoseGaps';

import type { ChartScale } from './chartScale';

export interface Trace {
  /** SVG path data with one subpath for each run of sensor samples. */
  path: string;
  /** Meter readings, isolated and flagged sensor samples, and the last sample. */
  dotSamples: GlucoseSample[];
}

/** The curve is monotone between samples, so it never shows a value beyond those measured. */
export function buildTrace(samples: readonly GlucoseSample[], scale: ChartScale): Trace {
  const buildPath = line<GlucoseSample>()
    .x((sample) => scale.getX(sample.takenAt))
    .y((sample) => scale.getY(sample.valueMgDl))
    .curve(curveMonotoneX);
  const segments = listSensorSegments(samples).filter((segment) => segment.length > 1);
  const connectedSamples = new Set(segments.flat());
  return {
    path: segments.map((segment) => buildPath(segment)).join(''),
    dotSamples: samples.filter(
      (sample) =>
        !connectedSamples.has(sample) ||
        sample.sensorLimitFlag !== null ||
        sample === samples.at(-1),
    ),
  };
}
