import { isSameDay } from 'date-fns/isSameDay';

import { isTotalIncomplete, sumFinalCarbsG } from '@/domain/carbs';
import { formatShortDay } from '@/domain/dates';

import { listLowTreatments } from '../carbFigures';
import type { CarbSection } from '../report';
import { renderLegendItem, renderSwatch } from './legend';
import { type Markup, markup } from './markup';

const WIDTH = 482;
const HEIGHT = 136;
const LEFT_X = 28;
const RIGHT_X = WIDTH - 10;
const TOP_Y = 18;
const BOTTOM_Y = HEIGHT - 14;
const MAX_BAR_WIDTH = 30;
/** Distinguishes a day logged as 0 g from an unlogged day. */
const MIN_BAR_HEIGHT = 1;
const AXIS_STEP_G = 20;
const MAX_DATE_LABEL_COUNT = 8;
const MIN_LABELED_SLOT_WIDTH = 20;

function renderBars({ days }: CarbSection, now: Date): Markup {
  const highestG = Math.max(1, ...days.map((day) => day.totalCarbsG ?? 0));
  const axisMaxG = Math.ceil(highestG / AXIS_STEP_G) * AXIS_STEP_G;
  const getHeight = (carbsG: number): number => ((BOTTOM_Y - TOP_Y) * carbsG) / axisMaxG;
  const slotWidth = (RIGHT_X - LEFT_X) / days.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
  const hasValueLabels = slotWidth >= MIN_LABELED_SLOT_WIDTH;
  const dateLabelInterval = Math.ceil(days.length / MAX_DATE_LABEL_COUNT);

  const ticks = [0, axisMaxG / 2, axisMaxG].map((carbsG) => {
    const y = BOTTOM_Y - getHeight(carbsG);
    return markup`<path class="grid" d="M${LEFT_X} ${y}H${RIGHT_X}"/>
      <text class="tick" x="${LEFT_X - 5}" y="${y + 3}">${carbsG}</text>`;
  });

  const bars = days.map(({ day, meals, totalCarbsG }, index) => {
    const centerX = LEFT_X + (index + 0.5) * slotWidth;
    const topY = BOTTOM_Y - getHeight(totalCarbsG ?? 0);
    const renderSegment = (className: string, carbsG: number): Markup =>
      markup`<rect class="${className}" x="${centerX - barWidth / 2}" y="${topY}"
        width="${barWidth}" height="${Math.max(MIN_BAR_HEIGHT, getHeight(carbsG))}" rx="${barWidth / 12}"/>`;
    const treatments = listLowTreatments(meals);
    const valueLabel = totalCarbsG === null ? '–' : Math.round(totalCarbsG);
    return markup`
      ${totalCarbsG !== null && renderSegment(isSameDay(day, now) ? 'unfinished' : 'meal', totalCarbsG)}
      ${treatments.length > 0 && renderSegment('treatment', sumFinalCarbsG(treatments))}
      <text class="strong" x="${centerX}" y="${topY - 3}">${hasValueLabels && valueLabel}${meals.some(isTotalIncomplete) && '*'}</text>
      ${index % dateLabelInterval === 0 && markup`<text x="${centerX}" y="${HEIGHT - 3}">${formatShortDay(day)}</text>`}`;
  });
  return markup`<svg width="${WIDTH}" height="${HEIGHT}">${ticks}${bars}</svg>`;
}

export function renderDailyCarbChart(section: CarbSection, now: Date): Markup {
  const { meals } = section;
  const hasLowTreatment = meals.some((meal) => meal.isLowTreatment);
  const hasUnfinishedDay = meals.some((meal) => isSameDay(meal.eatenAt, now));
  return markup`
    <div class="row">
      <h3 class="grow">Carbs by day <small>g · no bar: not logged</small></h3>
      ${hasLowTreatment && renderLegendItem('Low treatment', renderSwatch('treatment'))}
      ${hasUnfinishedDay && renderLegendItem('Unfinished day', renderSwatch('unfinished'))}
      ${meals.some(isTotalIncomplete) && markup`<small>* Incomplete</small>`}
    </div>
    ${renderBars(section, now)}`;
}
