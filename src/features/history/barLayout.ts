import type { CarbBar } from './carbBars';

export const CHART_HEIGHT = 156;
export const BASELINE_Y = 132;

const TOP_Y = 28;
const AXIS_WIDTH = 32;
const MAX_BAR_WIDTH = 28;
const BAR_SHARE = 0.62;
/** A logged day of 0 g stays visible. */
const MIN_BAR_HEIGHT = 2;
const LABEL_DIGIT_WIDTH = 7.5;
const GRID_UNIT_G = 50;
const MAX_GRID_LINE_COUNT = 3;

export interface BarLayout {
  plotWidth: number;
  slotWidth: number;
  barWidth: number;
  /** Each bar has its value above it. Where these do not fit, grid lines replace them. */
  hasValueLabels: boolean;
  gridValuesG: number[];
  getCenterX(barIndex: number): number;
  getY(carbsG: number): number;
}

export function layOutBars(bars: readonly CarbBar[], width: number, fontScale: number): BarLayout {
  const maxCarbsG = Math.max(GRID_UNIT_G, ...bars.map((bar) => bar.carbsG ?? 0));
  const labelWidth = String(Math.round(maxCarbsG)).length * LABEL_DIGIT_WIDTH * fontScale;
  const hasValueLabels = width / bars.length >= labelWidth;
  const plotWidth = hasValueLabels ? width : width - AXIS_WIDTH;
  const slotWidth = plotWidth / bars.length;
  const gridStepG = GRID_UNIT_G * Math.ceil(maxCarbsG / MAX_GRID_LINE_COUNT / GRID_UNIT_G);
  const gridLineCount = hasValueLabels ? 0 : Math.floor(maxCarbsG / gridStepG);
  return {
    plotWidth,
    slotWidth,
    barWidth: Math.min(MAX_BAR_WIDTH, slotWidth * BAR_SHARE),
    hasValueLabels,
    gridValuesG: Array.from({ length: gridLineCount }, (_value, index) => (index + 1) * gridStepG),
    getCenterX: (barIndex) => (barIndex + 0.5) * slotWidth,
    getY: (carbsG) =>
      BASELINE_Y - Math.max(MIN_BAR_HEIGHT, ((BASELINE_Y - TOP_Y) * carbsG) / maxCarbsG),
  };
}
