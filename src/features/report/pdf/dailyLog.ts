import { formatLongDay } from '@/domain/dates';
import { formatReadingValue, type GlucoseSample, type GlucoseUnit } from '@/domain/glucose';
import { formatPeriodRange } from '@/features/period/period';

import { describeDayCarbs } from '../carbFigures';
import { formatMinutes, getMinuteOfDay } from '../localTime';
import type { Report } from '../report';
import { countDays } from '../reportHeading';
import { formatLimitFlagCounts } from '../reportNotes';
import { createDayChartRenderer } from './dayChart';
import { renderSampleLegend } from './glucosePlot';
import type { LogDay } from './logDays';
import { type Markup, markup } from './markup';
import { renderMealEntries } from './mealEntries';

/** More meter readings than this in a day are drawn but not listed. */
const MAX_LISTED_READING_COUNT = 24;

function renderDayHeading({ range, meals, samples }: LogDay, { carbs, glucose }: Report): Markup {
  const facts = [
    carbs?.meals.length && describeDayCarbs(meals),
    glucose?.samples.length &&
      (samples.length > 0 ? formatLimitFlagCounts(samples) : 'no readings'),
  ];
  return markup`<div class="day-heading row">
    <h3>${countDays(range) > 1 ? formatPeriodRange(range) : formatLongDay(range.start)}</h3>
    <p class="grow">${facts.filter(Boolean).join(' · ')}</p>
  </div>`;
}

function renderMeterReadings(samples: readonly GlucoseSample[], unit: GlucoseUnit): Markup | null {
  const meterSamples = samples.filter((sample) => sample.deviceKind === 'meter');
  if (meterSamples.length === 0 || meterSamples.length > MAX_LISTED_READING_COUNT) return null;
  const readings = meterSamples.map(
    (sample) =>
      markup` · <small>${formatMinutes(getMinuteOfDay(sample.takenAt))}</small>&nbsp;<b>${formatReadingValue(sample, unit)}</b>`,
  );
  return markup`<p class="entry"><small>Meter, ${unit}</small>${readings}</p>`;
}

function describeColumns({ carbs, glucose, unit }: Report): string {
  const hasMeals = Boolean(carbs?.meals.length);
  const hasReadings = Boolean(glucose?.samples.length);
  return [
    hasMeals &&
      'Estimate: the sum of the foods’ carbs. Final: the total that was logged. “About” marks an assumed portion.',
    hasReadings && `Glucose is in ${unit}.`,
    hasMeals &&
      hasReadings &&
      'Before: the last reading in the hour up to the meal. Peak: the highest in the 3 h after it. ' +
        'A peak in brackets is only the highest reading, because the data has gaps.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function renderDailyLog(days: LogDay[], report: Report): Markup {
  const renderDayChart = createDayChartRenderer(report.unit);
  const dayBlocks = days.map(
    (day) => markup`<div class="day">
      ${renderDayHeading(day, report)}
      ${day.samples.length > 0 && renderDayChart(day)}
      ${renderMeterReadings(day.samples, report.unit)}
      ${day.meals.length > 0 && renderMealEntries(day.meals, report)}
    </div>`,
  );
  return markup`<section class="log">
    <h2>Day by day</h2>
    <div class="row">
      <small class="grow">${describeColumns(report)}</small>
      ${renderSampleLegend(report.glucose?.samples ?? [])}
    </div>
    ${dayBlocks}
  </section>`;
}
