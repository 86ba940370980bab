import type { Statistic } from '@/design-system';
import type { GlucoseUnit } from '@/domain/glucose';
import { formatPercent, type GlucoseStatistics } from '@/domain/glucoseStatistics';

import {
  type BandShare,
  getBandTitle,
  listBandShares,
  listGlucoseFigures,
} from '../glucoseFigures';
import type { GlucoseSection } from '../report';
import { NO_READINGS_MESSAGE } from '../reportNotes';
import { renderLegendItem, renderSwatch } from './legend';
import type { LogDay } from './logDays';
import { type Markup, markup } from './markup';
import { renderProfileChart } from './profileChart';

const BAR_WIDTH = 34;
const BAR_HEIGHT = 116;
const SEGMENT_GAP = 1.5;
/** Keeps a rare low visible. */
const MIN_SEGMENT_HEIGHT = 1.5;

function renderStackedBar(shares: BandShare[]): Markup {
  const visibleShares = shares.filter((share) => share.percent > 0);
  const scaledHeight = BAR_HEIGHT - visibleShares.length * (MIN_SEGMENT_HEIGHT + SEGMENT_GAP);
  let nextY = SEGMENT_GAP;
  const segments = visibleShares.map(({ band, percent }) => {
    const y = nextY;
    const height = MIN_SEGMENT_HEIGHT + (scaledHeight * percent) / 100;
    nextY += height + SEGMENT_GAP;
    return markup`<rect class="${band}" y="${y}" width="${BAR_WIDTH}" height="${height}" rx="1.5"/>`;
  });
  return markup`<svg width="${BAR_WIDTH}" height="${BAR_HEIGHT}">${segments}</svg>`;
}

function renderTotalCell(label: string, percent: number): Markup {
  return markup`<td class="number total" rowspan="2">
    <small>${label}</small> <b>${formatPercent(percent)}</b>
  </td>`;
}

function renderBands(statistics: GlucoseStatistics, unit: GlucoseUnit): Markup {
  const shares = listBandShares(statistics, unit);
  const { veryHigh, high, low, veryLow } = statistics.bandPercents;
  const rows = shares.map(
    ({ band, label, limits, percent }) => markup`<tr>
      <td width="17">${renderLegendItem('', renderSwatch(band))}</td>
      <td>${label} <small>${limits}</small></td>
      <td class="number ${band === 'inRange' && 'value'}">${formatPercent(percent)}</td>
      ${band === 'veryHigh' && renderTotalCell('Above range', veryHigh + high)}
      ${band === 'inRange' && markup`<td></td>`}
      ${band === 'low' && renderTotalCell('Below range', low + veryLow)}
    </tr>`,
  );
  return markup`<h3>${getBandTitle(statistics)} <small>${unit}</small></h3>
    <div class="row">${renderStackedBar(shares)}<table class="bands">${rows}</table></div>`;
}

function renderFigureRow({ label, value, unit = '', caption = '' }: Statistic): Markup {
  return markup`<tr>
    <td>${label}<br><small>${caption}</small></td>
    <td class="number"><span class="value">${value ?? '–'}</span> <small>${unit}</small></td>
  </tr>`;
}

export function renderGlucoseOverview(
  { samples, statistics }: GlucoseSection,
  days: LogDay[],
  unit: GlucoseUnit,
): Markup {
  if (!statistics) return markup`<p>${NO_READINGS_MESSAGE}</p>`;
  return markup`
    <div class="columns">
      <div class="grow">${renderBands(statistics, unit)}</div>
      <div class="grow">
        <table class="figures">${listGlucoseFigures(statistics, unit).map(renderFigureRow)}</table>
      </div>
    </div>
    ${renderProfileChart(samples, days, unit)}`;
}
