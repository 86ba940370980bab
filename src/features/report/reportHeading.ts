import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import type { TimeRange } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { formatPeriodRange } from '@/features/period/period';

import { getLocalTime } from './localTime';
import type { Report } from './report';

interface ReportHeading {
  title: string;
  period: string;
  /** "14 days · local time (UTC+01:00)" */
  details: string;
}

export function countDays(range: TimeRange): number {
  return differenceInCalendarDays(range.end, range.start);
}

function getTitle({ carbs, glucose }: Report): string {
  if (carbs && glucose) return 'Meal and glucose report';
  return carbs ? 'Meal report' : 'Glucose report';
}

export function getReportHeading(report: Report): ReportHeading {
  const { range } = report;
  const utcOffsets = new Set(eachDayOfInterval(range).map((day) => getLocalTime(day).utcOffset));
  return {
    title: getTitle(report),
    period: formatPeriodRange(range),
    details: `${formatCount(countDays(range), 'day')} · local time (${[...utcOffsets].join(', ')})`,
  };
}
