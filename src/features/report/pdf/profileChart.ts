import { area, curveMonotoneX, line } from 'd3-shape';

import type { GlucoseSample, GlucoseUnit } from '@/domain/glucose';
import { BAND_LIMITS } from '@/domain/glucoseBands';
import { findHighestSample } from '@/domain/glucoseSearch';

import {
  getGlucoseProfile,
  MIN_PROFILE_DAY_COUNT,
  type Percentile,
  type ProfilePoint,
} from '../glucoseProfile';
import {
  createFrameRenderer,
  createGlucosePlot,
  getAxisMaxMgDl,
  type GlucosePlot,
  renderSampleLegend,
  renderSamples,
} from './glucosePlot';
import { renderLegendItem, renderLineSwatch, renderSwatch } from './legend';
import type { LogDay } from './logDays';
import { type Markup, markup } from './markup';

const TOP_Y = 10;
const BOTTOM_Y = 255;

interface Chart {
  title: string;
  subtitle: string;
  legend: Markup;
  highestMgDl: number;
  renderContent: (plot: GlucosePlot) => Markup;
}

function renderPercentiles({ getX, getY }: GlucosePlot, profile: ProfilePoint[]): Markup {
  const getPointX = (point: ProfilePoint): number => getX(point.minuteOfDay);
  const selectY = (percentile: Percentile) => (point: ProfilePoint) => getY(point[percentile]);
  const getBandPath = (lower: Percentile, upper: Percentile): string | null =>
    area(getPointX, selectY(lower), selectY(upper)).curve(curveMonotoneX)(profile);
  return markup`
    <path class="outer-band" d="${getBandPath('p5', 'p95')}"/>
    <path class="inner-band" d="${getBandPath('p25', 'p75')}"/>
    <path class="median" d="${line(getPointX, selectY('p50')).curve(curveMonotoneX)(profile)}"/>`;
}

function createPercentileChart(profile: ProfilePoint[]): Chart {
  return {
    title: 'Ambulatory glucose profile',
    subtitle: 'all days as one',
    legend: markup`
      ${renderLegendItem('Median', renderLineSwatch('median'))}
      ${renderLegendItem('25th–75th percentile', renderSwatch('inner-band'))}
      ${renderLegendItem('5th–95th', renderSwatch('outer-band'))}`,
    highestMgDl: Math.max(...profile.map((point) => point.p95)),
    renderContent: (plot) => renderPercentiles(plot, profile),
  };
}

function createOverlayChart(samples: readonly GlucoseSample[], days: LogDay[]): Chart {
  return {
    title: 'Readings by time of day',
    subtitle: `percentiles need ${MIN_PROFILE_DAY_COUNT} full days of sensor data`,
    legend: renderSampleLegend(samples),
    highestMgDl: findHighestSample(samples)?.valueMgDl ?? 0,
    renderContent: (plot) => markup`${days.map((day) => renderSamples(plot, day.samples))}`,
  };
}

/** Draws one composite day: percentiles where the data suffices, and otherwise every reading. */
export function renderProfileChart(
  samples: readonly GlucoseSample[],
  days: LogDay[],
  unit: GlucoseUnit,
): Markup {
  const profile = getGlucoseProfile(samples);
  const chart = profile ? createPercentileChart(profile) : createOverlayChart(samples, days);
  const plot = createGlucosePlot(TOP_Y, BOTTOM_Y, getAxisMaxMgDl(chart.highestMgDl));
  const { lowMin, highMax } = BAND_LIMITS['mg/dL'];
  const renderFrame = createFrameRenderer(plot, unit, [lowMin, highMax]);
  return markup`<div class="block">
    <div class="row">
      <h3 class="grow">${chart.title} <small>${unit} · ${chart.subtitle}</small></h3>${chart.legend}
    </div>
    ${renderFrame(chart.renderContent(plot))}
  </div>`;
}
