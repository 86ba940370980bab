import type { TimeRange } from '@/domain/dates';
import type { GlucoseSample } from '@/domain/glucose';
import { findHighestSample, findLowestSample } from '@/domain/glucoseSearch';

interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ValueDomain {
  minMgDl: number;
  maxMgDl: number;
}

export interface ChartScale extends PlotArea {
  getX(time: Date | string): number;
  getY(valueMgDl: number): number;
  getTime(x: number): Date;
}

interface ChartScaleOptions {
  area: PlotArea;
  range: TimeRange;
  samples: readonly GlucoseSample[];
  /** Extended as far as `samples` require, so that no value is clipped. */
  minimumDomain: ValueDomain;
}

export function createChartScale({
  area,
  range,
  samples,
  minimumDomain,
}: ChartScaleOptions): ChartScale {
  const minMgDl = Math.min(minimumDomain.minMgDl, findLowestSample(samples)?.valueMgDl ?? Infinity);
  const maxMgDl = Math.max(minimumDomain.maxMgDl, findHighestSample(samples)?.valueMgDl ?? 0);
  const startMs = range.start.getTime();
  const pointsPerMs = (area.right - area.left) / (range.end.getTime() - startMs);
  const pointsPerMgDl = (area.bottom - area.top) / (maxMgDl - minMgDl);
  return {
    ...area,
    getX: (time) => area.left + (new Date(time).getTime() - startMs) * pointsPerMs,
    getY: (valueMgDl) => area.bottom - (valueMgDl - minMgDl) * pointsPerMgDl,
    getTime: (x) => new Date(startMs + (x - area.left) / pointsPerMs),
  };
}
