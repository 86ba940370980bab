import { getFinalCarbsG } from '@/domain/carbs';
import type { GlucoseUnit } from '@/domain/glucose';
import { findHighestSample } from '@/domain/glucoseSearch';
import type { Meal } from '@/domain/meal';
import { layOutMarkers } from '@/features/glucose/chart/markerLayout';
import { memoize } from '@/utils/memoize';

import { getMinuteOfDay } from '../localTime';
import {
  createFrameRenderer,
  createGlucosePlot,
  getAxisMaxMgDl,
  type GlucosePlot,
  renderSamples,
} from './glucosePlot';
import type { LogDay } from './logDays';
import { type Markup, markup } from './markup';
import { CONTENT_WIDTH } from './styles';

const TOP_Y = 16;
const BOTTOM_Y = 92;
const MARKER_LAYOUT = { chartWidth: CONTENT_WIDTH, fontScale: 0.5 };

function renderMealMarkers({ getX }: GlucosePlot, meals: readonly Meal[]): Markup {
  const anchors = meals.map((meal) => ({
    x: getX(getMinuteOfDay(meal.eatenAt)),
    carbsG: getFinalCarbsG(meal),
    // Keeps a low treatment from sharing a label with a meal.
    isMuted: meal.isLowTreatment,
  }));
  const lines = anchors.map(
    ({ x }) => markup`<path class="meal-line" d="M${x} ${TOP_Y}V${BOTTOM_Y}"/>`,
  );
  const labels = layOutMarkers(anchors, MARKER_LAYOUT).map(
    ({ centerX, label, isMuted }) =>
      markup`<text class="${isMuted ? 'strong' : 'meal-label'}" x="${centerX}" y="${TOP_Y - 4}">${label}</text>`,
  );
  return markup`${lines}${labels}`;
}

/** Days with the same axis share one frame. */
export function createDayChartRenderer(unit: GlucoseUnit): (day: LogDay) => Markup {
  const getChart = memoize((axisMaxMgDl: number) => {
    const plot = createGlucosePlot(TOP_Y, BOTTOM_Y, axisMaxMgDl);
    return { plot, renderFrame: createFrameRenderer(plot, unit) };
  });
  return ({ meals, samples }) => {
    const { plot, renderFrame } = getChart(
      getAxisMaxMgDl(findHighestSample(samples)?.valueMgDl ?? 0),
    );
    return renderFrame(markup`${renderMealMarkers(plot, meals)}${renderSamples(plot, samples)}`);
  };
}
