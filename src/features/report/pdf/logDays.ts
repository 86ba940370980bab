import { getFinalCarbsG } from '@/domain/carbs';
import { listDailyCarbs } from '@/domain/dailyCarbs';
import { getDayRange, type TimeRange } from '@/domain/dates';
import type { GlucoseSample } from '@/domain/glucose';
import { sliceSamples } from '@/domain/glucoseSearch';
import type { Meal } from '@/domain/meal';

import type { Report } from '../report';

/** One local day, or a run of consecutive days without data. */
export interface LogDay {
  range: TimeRange;
  meals: Meal[];
  samples: GlucoseSample[];
}

function isDayEmpty({ meals, samples }: LogDay): boolean {
  return meals.length === 0 && samples.length === 0;
}

export function listLogDays({ range, carbs, glucose }: Report): LogDay[] {
  const logDays: LogDay[] = [];
  for (const { day, meals } of carbs?.days ?? listDailyCarbs([], range, getFinalCarbsG)) {
    const dayRange = getDayRange(day);
    const logDay = {
      range: dayRange,
      meals,
      samples: sliceSamples(glucose?.samples ?? [], dayRange),
    };
    const previousDay = logDays.at(-1);
    if (previousDay && isDayEmpty(previousDay) && isDayEmpty(logDay)) {
      previousDay.range.end = dayRange.end;
    } else {
      logDays.push(logDay);
    }
  }
  return logDays;
}
