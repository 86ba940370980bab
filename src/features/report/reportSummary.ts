import type { Statistic } from '@/design-system';
import { formatLongDay } from '@/domain/dates';
import type { GlucoseUnit } from '@/domain/glucose';
import { formatPercent } from '@/domain/glucoseStatistics';
import { formatCount, formatGrams } from '@/domain/numbers';

import { describeDayCarbs, listCarbFigures, listMealTypeAverages } from './carbFigures';
import { getBandTitle, listBandShares, listGlucoseFigures } from './glucoseFigures';
import type { CarbSection, GlucoseSection, Report } from './report';
import { getReportHeading } from './reportHeading';
import {
  listCredits,
  listNotes,
  NO_MEALS_MESSAGE,
  NO_READINGS_MESSAGE,
  REPORT_DISCLAIMER,
} from './reportNotes';

type Paragraph = string[];

function formatFigure({ label, value, unit, caption }: Statistic): string {
  return [`${label}:`, value ?? '–', unit, caption && `(${caption})`].filter(Boolean).join(' ');
}

function listGlucoseParagraphs({ statistics }: GlucoseSection, unit: GlucoseUnit): Paragraph[] {
  if (!statistics) return [['GLUCOSE', NO_READINGS_MESSAGE]];
  const bandLines = listBandShares(statistics, unit).map(
    ({ label, limits, percent }) => `${label} (${limits} ${unit}): ${formatPercent(percent)}`,
  );
  return [
    ['GLUCOSE', ...listGlucoseFigures(statistics, unit).map(formatFigure)],
    [getBandTitle(statistics).toUpperCase(), ...bandLines],
  ];
}

function listCarbParagraphs(section: CarbSection, now: Date): Paragraph[] {
  if (section.meals.length === 0) return [['CARBOHYDRATE', NO_MEALS_MESSAGE]];
  const typeLines = listMealTypeAverages(section.meals).map(
    ({ label, count, averageCarbsG }) =>
      `${label}: ${formatGrams(averageCarbsG)} (${formatCount(count, 'entry', 'entries')})`,
  );
  const dayLines = section.days.map(
    ({ day, meals }) => `${formatLongDay(day)}: ${describeDayCarbs(meals)}`,
  );
  return [
    ['CARBOHYDRATE', ...listCarbFigures(section, now).map(formatFigure)],
    ['AVERAGE CARBS BY MEAL TYPE', ...typeLines],
    ['CARBS BY DAY', ...dayLines],
  ];
}

/** Returns the figures of the PDF's first page as plain text. */
export function buildReportSummary(report: Report): string {
  const { title, period, details } = getReportHeading(report);
  const paragraphs: Paragraph[] = [
    [`Farro: ${title}`, period, details],
    [REPORT_DISCLAIMER],
    ...(report.glucose ? listGlucoseParagraphs(report.glucose, report.unit) : []),
    ...(report.carbs ? listCarbParagraphs(report.carbs, report.now) : []),
    listNotes(report),
    listCredits(report),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => `${lines.join('\n')}\n`)
    .join('\n');
}

export function buildMailText(report: Report): { subject: string; body: string } {
  const { title, period } = getReportHeading(report);
  return {
    subject: `${title}, ${period}`,
    body:
      `My Farro report for ${period} is attached as a PDF, a text summary and a CSV file.\n\n` +
      REPORT_DISCLAIMER,
  };
}
