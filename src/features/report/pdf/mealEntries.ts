import { getEstimatedCarbsG, getFinalCarbsG, getItemCarbsG } from '@/domain/carbs';
import { formatReadingValue, type GlucoseSample, type GlucoseUnit } from '@/domain/glucose';
import type { Meal, MealItem } from '@/domain/meal';
import { getMealResponse } from '@/domain/mealResponse';
import { getMealTitle } from '@/domain/mealTitle';
import { getMealTypeLabel } from '@/domain/mealType';
import { formatNumber } from '@/domain/numbers';
import { memoize } from '@/utils/memoize';

import { formatMinutes, getMinuteOfDay } from '../localTime';
import { listFlags, listMealNotes } from '../mealFlags';
import type { Report } from '../report';
import { type Markup, markup } from './markup';

/** `Intl` calls are slow on Hermes. */
const formatAmount = memoize(formatNumber);

function renderPortion(item: MealItem): Markup {
  if (item.hasStatedCarbs) return markup`carbs stated`;
  return markup`${item.isPortionAssumed && 'about '}${formatAmount(item.portionG)}&nbsp;${item.portionUnit}`;
}

function renderFood(item: MealItem): Markup {
  return markup`<span class="food"><bdi>${item.name}</bdi>&nbsp;<small>${renderPortion(item)}&nbsp;(${formatAmount(getItemCarbsG(item))})</small></span> `;
}

function renderResponseCells(
  meal: Meal,
  samples: readonly GlucoseSample[],
  unit: GlucoseUnit,
): Markup[] {
  const { before, peak, afterTwoHours, isContinuous } = getMealResponse(meal.eatenAt, samples);
  const formatSample = (sample: GlucoseSample | null): string =>
    sample ? formatReadingValue(sample, unit) : '–';
  // Parentheses, because a footnote symbol beside a number can be misread as a digit.
  const peakText = peak && !isContinuous ? `(${formatSample(peak)})` : formatSample(peak);
  return [formatSample(before), peakText, formatSample(afterTwoHours)].map(
    (text) => markup`<p class="number">${text}</p>`,
  );
}

function renderDescription(meal: Meal): Markup {
  // A default title only repeats the foods.
  const hasOwnTitle = meal.customTitle !== '' || meal.items.length === 0;
  return markup`
    <p>
      ${hasOwnTitle && markup`<bdi>${getMealTitle(meal)}</bdi>${meal.items.length > 0 && ':'}`}
      <span>${meal.items.map(renderFood)}</span>
      ${listFlags(meal).map(({ label, tone }) => markup`<span class="badge ${tone}">${label}</span> `)}
    </p>
    ${listMealNotes(meal).map((note) => markup`<p class="note"><small>${note}</small></p>`)}`;
}

/** Renders a day's meals under their column headings. Glucose columns need readings in the report. */
export function renderMealEntries(meals: readonly Meal[], { glucose, unit }: Report): Markup {
  const samples = glucose?.samples.length ? glucose.paddedSamples : null;
  const headings = ['Estimate', 'Final', ...(samples ? ['Before', 'Peak', 'After 2 h'] : [])];
  const entries = meals.map(
    (meal) => markup`<div class="entry"><div class="row">
      <p class="time">${formatMinutes(getMinuteOfDay(meal.eatenAt))}</p>
      <b class="meal-type">${getMealTypeLabel(meal)}</b>
      <div class="grow">${renderDescription(meal)}</div>
      <p class="number">${meal.items.length > 0 ? `${formatAmount(getEstimatedCarbsG(meal))} g` : '–'}</p>
      <p class="number"><b>${formatAmount(getFinalCarbsG(meal))} g</b></p>
      ${samples && renderResponseCells(meal, samples, unit)}
    </div></div>`,
  );
  return markup`
    <div class="entry"><div class="row">
      <small class="time">Time</small>
      <small class="meal-type">Meal</small>
      <small class="grow">Food, portion (g of carbs)</small>
      ${headings.map((heading) => markup`<small class="number">${heading}</small>`)}
    </div></div>
    ${entries}`;
}
