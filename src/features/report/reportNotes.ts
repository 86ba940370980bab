import { ESTIMATE_DISCLAIMER, FULL_DISCLAIMER } from '@/domain/disclaimer';
import { type GlucoseSample, SENSOR_LIMIT_FLAGS } from '@/domain/glucose';
import type { MealItem } from '@/domain/meal';
import { formatCount } from '@/domain/numbers';
import { OPEN_FOOD_FACTS_URL } from '@/services/products/productService';

import { describeDailyAverage } from './carbFigures';
import { countFlags } from './mealFlags';
import type { CarbSection, GlucoseSection, Report } from './report';

export const REPORT_DISCLAIMER = `${ESTIMATE_DISCLAIMER}. ${FULL_DISCLAIMER}`;
export const NO_MEALS_MESSAGE = 'No meals were logged in this period.';
export const NO_READINGS_MESSAGE = 'No glucose readings were recorded in this period.';

const PRODUCT_CREDIT =
  `Contains product data from Open Food Facts (${OPEN_FOOD_FACTS_URL}), ` +
  'available under the Open Database License (ODbL).';

/** Editing a scanned item changes its source to "user", although it still holds product data. */
function hasProductData({ source, barcode, edited }: MealItem): boolean {
  return source === 'product' || (barcode !== null && edited);
}

export function listCredits({ carbs }: Report): string[] {
  return carbs?.meals.some((meal) => meal.items.some(hasProductData)) ? [PRODUCT_CREDIT] : [];
}

/** Returns "3 LOW readings and 1 HIGH reading", or an empty string if no sample is flagged. */
export function formatLimitFlagCounts(samples: readonly GlucoseSample[]): string {
  const flaggedSamples = samples.filter((sample) => sample.sensorLimitFlag !== null);
  return SENSOR_LIMIT_FLAGS.flatMap((flag) => {
    const count = flaggedSamples.filter((sample) => sample.sensorLimitFlag === flag).length;
    return count > 0 ? formatCount(count, `${flag.toUpperCase()} reading`) : [];
  }).join(' and ');
}

function listGlucoseNotes({ samples, statistics }: GlucoseSection): string[] {
  const flagCounts = formatLimitFlagCounts(samples);
  const excludedCount = samples.length - (statistics?.sampleCount ?? 0);
  return [
    flagCounts !== '' &&
      `${flagCounts}: beyond the device’s range, and counted at its limit in the figures and charts.`,
    excludedCount > 0 &&
      `The glucose figures use sensor data and leave out ${formatCount(excludedCount, 'meter reading')}.`,
  ].filter((note) => note !== false);
}

function listCarbNotes(section: CarbSection, now: Date): string[] {
  if (section.meals.length === 0) return [];
  const flagNotes = countFlags(section.meals).map(
    ({ label, definition, count }) =>
      `${formatCount(count, 'total')} marked “${label}”: ${definition}.`,
  );
  return [describeDailyAverage(section, now), ...flagNotes];
}

/** Returns the facts that qualify the figures of `report`. */
export function listNotes({ carbs, glucose, now }: Report): string[] {
  return [
    ...(glucose ? listGlucoseNotes(glucose) : []),
    ...(carbs ? listCarbNotes(carbs, now) : []),
  ];
}
