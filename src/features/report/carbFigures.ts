import type { Statistic } from '@/design-system';
import { sumFinalCarbsG } from '@/domain/carbs';
import { type DayTotal, getDailyAverage, listFullDays } from '@/domain/dailyCarbs';
import type { Meal } from '@/domain/meal';
import { getMealTypeLabel, LOW_TREATMENT_LABEL, MEAL_TYPE_LABELS } from '@/domain/mealType';
import { formatCount, formatGrams, formatNumber } from '@/domain/numbers';

import { countFlags } from './mealFlags';
import type { CarbSection } from './report';

interface MealTypeAverage {
  label: string;
  count: number;
  averageCarbsG: number;
}

export function listLowTreatments(meals: readonly Meal[]): Meal[] {
  return meals.filter((meal) => meal.isLowTreatment);
}

/** Counts the meals that are not low treatments. */
export function countMeals(meals: readonly Meal[]): number {
  return meals.length - listLowTreatments(meals).length;
}

export function countLoggedDays(days: readonly DayTotal[]): number {
  return days.filter((day) => day.totalCarbsG !== null).length;
}

/** Returns a row for each meal type that occurs. Low treatments have a row of their own. */
export function listMealTypeAverages(meals: readonly Meal[]): MealTypeAverage[] {
  return [...Object.values(MEAL_TYPE_LABELS), LOW_TREATMENT_LABEL].flatMap((label) => {
    const typeMeals = meals.filter((meal) => getMealTypeLabel(meal) === label);
    const count = typeMeals.length;
    return count > 0
      ? { label, count, averageCarbsG: Math.round(sumFinalCarbsG(typeMeals) / count) }
      : [];
  });
}

export function getDailyAverageFigure({ days }: CarbSection, now: Date): Statistic {
  const { averageCarbsG, dayCount } = getDailyAverage(days, now);
  const label = 'Carbs a day';
  if (averageCarbsG === null) return { label, value: null, caption: 'no full day' };
  return {
    label,
    value: formatNumber(Math.round(averageCarbsG)),
    unit: 'g',
    caption: formatCount(dayCount, 'full day'),
  };
}

function getLowTreatmentFigure({ meals }: CarbSection): Statistic {
  const treatments = listLowTreatments(meals);
  return {
    label: 'Low treatments',
    value: formatNumber(treatments.length),
    caption:
      treatments.length > 0 ? `${formatGrams(sumFinalCarbsG(treatments))} in all` : 'none logged',
  };
}

export function listCarbFigures(section: CarbSection, now: Date): Statistic[] {
  const { meals, days } = section;
  return [
    {
      label: 'Days logged',
      value: formatNumber(countLoggedDays(days)),
      caption: `of ${formatCount(days.length, 'day')}`,
    },
    getDailyAverageFigure(section, now),
    { label: 'Meals', value: formatNumber(countMeals(meals)), caption: 'snacks included' },
    getLowTreatmentFigure(section),
  ];
}

/** Says what the daily average covers, and how much of it is low treatments. */
export function describeDailyAverage({ days }: CarbSection, now: Date): string {
  const fullDays = listFullDays(days, now);
  const treatmentCarbsG = sumFinalCarbsG(listLowTreatments(fullDays.flatMap((day) => day.meals)));
  const coverage = 'Carbs a day leaves out unlogged and unfinished days';
  if (treatmentCarbsG === 0) return `${coverage}.`;
  return `${coverage}, and includes ${formatGrams(treatmentCarbsG / fullDays.length)} of low treatments.`;
}

/** "172 g in 4 meals + 15 g in 1 low treatment · 1 incomplete" */
export function describeDayCarbs(meals: readonly Meal[]): string {
  if (meals.length === 0) return 'no meals logged';
  const groups = [
    { noun: 'meal', members: meals.filter((meal) => !meal.isLowTreatment) },
    { noun: 'low treatment', members: listLowTreatments(meals) },
  ];
  const totals = groups
    .filter(({ members }) => members.length > 0)
    .map(
      ({ noun, members }) =>
        `${formatGrams(sumFinalCarbsG(members))} in ${formatCount(members.length, noun)}`,
    )
    .join(' + ');
  const flags = countFlags(meals).map(({ label, count }) => `${count} ${label}`);
  return flags.length > 0 ? `${totals} · ${flags.join(', ')}` : totals;
}
