import { unparse } from 'papaparse';

import { getEstimatedCarbsG, getFinalCarbsG, getItemCarbsG } from '@/domain/carbs';
import { convertToDisplayValue, GLUCOSE_UNITS, type GlucoseSample } from '@/domain/glucose';
import type { Meal, MealItem } from '@/domain/meal';
import { getMealTitle } from '@/domain/mealTitle';
import { getConfidenceMarker } from '@/features/meals/totalMarker';
import { memoize } from '@/utils/memoize';

import { getLocalTime } from './localTime';
import { listFlags, listMealNotes } from './mealFlags';
import type { Report } from './report';
import { listCredits, REPORT_DISCLAIMER } from './reportNotes';

const TIME_COLUMNS = ['date', 'time', 'utc_offset'] as const;
const MEAL_COLUMNS = [
  'meal_number',
  'meal_type',
  'name',
  'final_carbs_g',
  'estimated_carbs_g',
  'confidence',
  'portion',
  'portion_unit',
  'carbs_g_per_100',
  'food_carbs_g',
] as const;
const GLUCOSE_COLUMNS = ['glucose_mg_dl', 'glucose_mmol_l'] as const;

const CSV_COLUMNS = [
  'record_type',
  ...TIME_COLUMNS,
  ...MEAL_COLUMNS,
  ...GLUCOSE_COLUMNS,
  'flags',
  'source',
  'notes',
] as const;

type CsvRow = Partial<Record<(typeof CSV_COLUMNS)[number], string | number>>;

const NEWLINE = '\r\n';
/** Papa Parse's default pattern misses a formula that contains a line break or follows a space. */
const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@]/;
/** By default, LibreOffice also splits an unquoted cell at these characters. */
const OTHER_DELIMITER_PATTERN = /[;\t]/;

/** Marks text such as "1/2" or "007", which a spreadsheet would turn into a date or a number. */
function escapeNumericText(text: string): string {
  return /^[.(]?\d[\d\s.,:/%)-]*$/.test(text) ? `'${text}` : text;
}

function buildPortionCells(item: MealItem): CsvRow {
  if (item.hasStatedCarbs) return { flags: 'carbs stated' };
  return {
    portion: item.portionG,
    portion_unit: item.portionUnit,
    carbs_g_per_100: item.carbsPer100G,
    flags: item.isPortionAssumed ? 'portion assumed' : undefined,
  };
}

function buildFoodCells(item: MealItem): CsvRow {
  return {
    ...buildPortionCells(item),
    record_type: 'food',
    name: escapeNumericText(item.name),
    food_carbs_g: getItemCarbsG(item),
    source: item.source,
  };
}

function buildMealRows(meal: Meal, mealIndex: number): CsvRow[] {
  const { date, time, utcOffset } = getLocalTime(meal.eatenAt);
  const keyCells: CsvRow = {
    date,
    time,
    utc_offset: utcOffset,
    meal_number: mealIndex + 1,
    meal_type: meal.isLowTreatment ? 'low_treatment' : meal.mealType,
  };
  const mealRow: CsvRow = {
    ...keyCells,
    record_type: meal.isLowTreatment ? 'low_treatment' : 'meal',
    name: escapeNumericText(getMealTitle(meal)),
    final_carbs_g: getFinalCarbsG(meal),
    estimated_carbs_g: meal.items.length > 0 ? getEstimatedCarbsG(meal) : undefined,
    confidence: getConfidenceMarker(meal)?.label,
    flags: listFlags(meal)
      .map((flag) => flag.label)
      .join(', '),
    source: meal.inputMethod,
    notes: escapeNumericText(listMealNotes(meal).join('\n')),
  };
  return [mealRow, ...meal.items.map((item) => ({ ...keyCells, ...buildFoodCells(item) }))];
}

const EMPTY_MEAL_CELLS = MEAL_COLUMNS.map(() => '').join(',');

const formatGlucoseCells = memoize((valueMgDl: number) =>
  GLUCOSE_UNITS.map((unit) => convertToDisplayValue(valueMgDl, unit)).join(','),
);

/** Readings are most of the file and hold no free text, so they skip the cost of escaping. */
function formatReadingLine(sample: GlucoseSample): string {
  const { date, time, utcOffset } = getLocalTime(sample.takenAt);
  const glucoseCells = formatGlucoseCells(sample.valueMgDl);
  const flag = sample.sensorLimitFlag?.toUpperCase() ?? '';
  return `glucose,${date},${time},${utcOffset},${EMPTY_MEAL_CELLS},${glucoseCells},${flag},${sample.deviceKind},`;
}

/** Returns the notices, then each meal followed by its foods, then the readings. */
export function buildReportCsv(report: Report): string {
  const noticeRows = [REPORT_DISCLAIMER, ...listCredits(report)].map((notice): CsvRow => ({
    record_type: 'notice',
    name: notice,
  }));
  const mealRows = report.carbs?.meals.flatMap(buildMealRows) ?? [];
  const textLines = unparse([...noticeRows, ...mealRows], {
    columns: [...CSV_COLUMNS],
    newline: NEWLINE,
    quotes: (cell) => OTHER_DELIMITER_PATTERN.test(cell),
    escapeFormulae: FORMULA_PATTERN,
  });
  const readingLines = report.glucose?.samples.map(formatReadingLine) ?? [];
  return [textLines].concat(readingLines, '').join(NEWLINE);
}
