import type { Database } from '@/db/database';
import { listSavedMeals } from '@/db/mealRepository';
import { listSamples } from '@/db/readingRepository';
import { getFinalCarbsG } from '@/domain/carbs';
import { type DailyCarbs, listDailyCarbs } from '@/domain/dailyCarbs';
import type { TimeRange } from '@/domain/dates';
import type { GlucoseSample, GlucoseUnit } from '@/domain/glucose';
import { sliceSamples } from '@/domain/glucoseSearch';
import { getGlucoseStatistics, type GlucoseStatistics } from '@/domain/glucoseStatistics';
import type { Meal } from '@/domain/meal';
import { getMealWindow } from '@/domain/mealResponse';

export const MAX_REPORT_DAY_COUNT = 366;

interface ReportOptions {
  range: TimeRange;
  unit: GlucoseUnit;
  now: Date;
}

export interface CarbSection {
  /** Oldest first, low treatments included. */
  meals: Meal[];
  days: DailyCarbs<Meal>[];
}

export interface GlucoseSection {
  samples: GlucoseSample[];
  /** `samples` plus the hours around the range that the windows of its first and last meals reach. */
  paddedSamples: readonly GlucoseSample[];
  statistics: GlucoseStatistics | null;
}

/** A section is null when the user has left it out, and empty when nothing was recorded. */
export interface Report extends ReportOptions {
  carbs: CarbSection | null;
  glucose: GlucoseSection | null;
}

export type IncludedSections = Record<'carbs' | 'glucose', boolean>;

/** `meals` and `paddedSamples` are sorted oldest first. */
export function buildReport(
  meals: Meal[],
  paddedSamples: readonly GlucoseSample[],
  options: ReportOptions,
): Report {
  const samples = sliceSamples(paddedSamples, options.range);
  return {
    ...options,
    carbs: { meals, days: listDailyCarbs(meals, options.range, getFinalCarbsG) },
    glucose: { samples, paddedSamples, statistics: getGlucoseStatistics(samples, options) },
  };
}

export async function loadReport(database: Database, options: ReportOptions): Promise<Report> {
  const { range } = options;
  const meals = await listSavedMeals(database, range);
  const paddedSamples = await listSamples(database, {
    start: getMealWindow(range.start.toISOString()).start,
    end: getMealWindow(range.end.toISOString()).end,
  });
  return buildReport(meals.reverse(), paddedSamples, options);
}

export function selectSections(report: Report, included: IncludedSections): Report {
  return {
    ...report,
    carbs: included.carbs ? report.carbs : null,
    glucose: included.glucose ? report.glucose : null,
  };
}

export function isReportEmpty({ carbs, glucose }: Report): boolean {
  return !carbs?.meals.length && !glucose?.samples.length;
}
