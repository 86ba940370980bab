import { lightColors } from '@/design-system/tokens/colors';

import type { Report } from '../report';
import { getReportHeading } from '../reportHeading';
import { listCredits, listNotes, REPORT_DISCLAIMER } from '../reportNotes';
import { renderCarbOverview } from './carbOverview';
import { renderDailyLog } from './dailyLog';
import { renderGlucoseOverview } from './glucoseOverview';
import { listLogDays } from './logDays';
import { markup } from './markup';
import { REPORT_STYLES } from './styles';

/** Inline, because iOS's print engine cannot load the app's assets. */
const LOGO = markup`<svg width="42" height="42" viewBox="-512 0 1024 1024" fill="${lightColors.onPrimary}">
  <rect x="-512" width="1024" height="1024" rx="260" fill="${lightColors.primary}"/>
  <path d="M0 176c36 50 74 92 74 140a74 74 0 0 1-148 0c0-48 38-90 74-140Z" fill="${lightColors.carbsTint}"/>
  ${[552, 732].flatMap((y) =>
    [1, -1].map(
      (scaleX) =>
        markup`<path transform="scale(${scaleX} 1)" d="M18 ${y}c-4-104 66-172 172-172c4 104-66 172-172 172Z"/>`,
    ),
  )}
  <rect x="-16" y="752" width="32" height="96" rx="16"/>
</svg>`;

/** Returns a self-contained document for the print engine: a one-page overview, then the log. */
export function buildReportHtml(report: Report): string {
  const { carbs, glucose, unit, now } = report;
  const { title, period, details } = getReportHeading(report);
  const days = listLogDays(report);
  const notes = [...listNotes(report), ...listCredits(report)];
  return markup`<!DOCTYPE html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <title>${title}, ${period}</title>
  <style>${{ source: REPORT_STYLES }}</style>
</head>
<body>
  <header class="row">
    ${LOGO}
    <div class="grow"><b class="brand">Farro</b><h1>${title}</h1></div>
    <p class="number"><b class="period">${period}</b><br><small>${details}</small></p>
  </header>
  ${glucose && markup`<section class="overview glucose"><h2>Glucose</h2>${renderGlucoseOverview(glucose, days, unit)}</section>`}
  ${carbs && markup`<section class="overview carbs"><h2>Carbohydrate</h2>${renderCarbOverview(carbs, now)}</section>`}
  <div class="notes">${notes.map((note) => markup`<p><small>${note}</small></p>`)}</div>
  <p class="disclaimer">${REPORT_DISCLAIMER}</p>
  ${renderDailyLog(days, report)}
</body>
</html>`.source;
}
