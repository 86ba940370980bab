import type { Statistic } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { formatGrams, formatNumber } from '@/domain/numbers';

import { listCarbFigures, listMealTypeAverages } from '../carbFigures';
import type { CarbSection } from '../report';
import { NO_MEALS_MESSAGE } from '../reportNotes';
import { renderDailyCarbChart } from './dailyCarbChart';
import { type Markup, markup } from './markup';

function renderFigureTile({ label, value, unit = '', caption = '' }: Statistic): Markup {
  return markup`<div class="tile">
    <p>${label}</p>
    <span class="value">${value ?? '–'}</span> <small>${unit}</small><br>
    <small>${caption}</small>
  </div>`;
}

function renderMealTypeTable(meals: readonly Meal[]): Markup {
  const rows = listMealTypeAverages(meals).map(
    ({ label, count, averageCarbsG }) => markup`<tr>
      <td>${label}</td>
      <td class="number">${formatNumber(count)}</td>
      <td class="number"><b>${formatGrams(averageCarbsG)}</b></td>
    </tr>`,
  );
  return markup`<table>
    <tr valign="top">
      <td><h3>By meal type</h3></td>
      <td class="number"><small>Count</small></td>
      <td class="number"><small>Average</small></td>
    </tr>
    ${rows}
  </table>`;
}

export function renderCarbOverview(section: CarbSection, now: Date): Markup {
  if (section.meals.length === 0) return markup`<p>${NO_MEALS_MESSAGE}</p>`;
  return markup`
    <div class="row">${listCarbFigures(section, now).map(renderFigureTile)}</div>
    <div class="block columns">
      <div class="grow">${renderDailyCarbChart(section, now)}</div>
      <div class="meal-types">${renderMealTypeTable(section.meals)}</div>
    </div>`;
}
