import { darkColors, lightColors as colors } from '@/design-system/tokens/colors';
import { ESTIMATE_DISCLAIMER } from '@/domain/disclaimer';
import { PDF_PAGE } from '@/services/device/pdfPage';

const PIXELS_PER_POINT = 96 / 72;

/**
 * In CSS pixels. WebKit lays a page out narrower than Chromium and shrinks wider content to fit,
 * so a fixed width gives both engines the same layout.
 */
export const CONTENT_WIDTH = (PDF_PAGE.width - 2 * PDF_PAGE.margin) * PIXELS_PER_POINT;

// Only Chromium prints the margin boxes. Without `print-color-adjust`, iOS drops backgrounds.
const PAGE_STYLES = `
@page {
  margin: ${PDF_PAGE.margin}pt;
  font: 9px Roboto, sans-serif;
  color: ${colors.textSecondary};
  @bottom-left { content: "Farro · ${ESTIMATE_DISCLAIMER}"; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  width: ${CONTENT_WIDTH}px;
  font: 11px/15px -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${colors.text};
  overflow-wrap: anywhere;
}
h1, h2, h3, b { font-weight: 600; }
h1 { font-size: 21px; line-height: 26px; letter-spacing: -0.3px; }
h2 { font-size: 14px; line-height: 22px; border-bottom: 1.5px solid; margin-bottom: 9px; }
h3 { font-size: 11.5px; }
small { font-size: 10px; line-height: 13px; font-weight: 400; color: ${colors.textSecondary}; }
svg { display: block; flex: none; }
table { width: 100%; border-collapse: collapse; }
tr + tr > td { border-top: 1px solid ${colors.divider}; }
.row { display: flex; align-items: center; gap: 12px; }
.columns { display: flex; gap: 28px; }
.grow { flex: 1; min-width: 0; }
.number { text-align: right; white-space: nowrap; }
.legend { display: flex; align-items: center; gap: 4px; white-space: nowrap; }
.disclaimer {
  margin-top: 10px; padding: 7px 12px; border-radius: 8px; break-inside: avoid;
  font-size: 10px; line-height: 14px; background: ${colors.background};
}`;

const OVERVIEW_STYLES = `
.brand { color: ${colors.primary}; }
.period { font-size: 14px; line-height: 20px; }
.overview { margin-top: 18px; }
.glucose h2 { color: ${colors.glucose}; }
.carbs h2 { color: ${colors.carbs}; }
.block { margin-top: 14px; break-inside: avoid; }
.value { font-size: 21px; line-height: 26px; font-weight: 300; }
.bands td { height: 24px; }
.bands .value { line-height: 22px; vertical-align: bottom; }
.bands .total { width: 100px; }
.figures td { height: 35px; line-height: 13px; }
.tile { flex: 1; padding: 7px 12px; border-radius: 8px; background: ${colors.background}; }
.meal-types { flex: none; width: 190px; }
.meal-types td { height: 18px; }
.notes { margin-top: 10px; line-height: 13px; }`;

// WebKit splits table rows across pages and does not repeat `thead`, so the log is made of blocks.
const LOG_STYLES = `
.log { break-before: page; }
.log h2 { color: ${colors.primary}; }
.day { padding-top: 12px; break-inside: avoid; }
.day-heading { padding: 4px 8px; border-radius: 6px; background: ${colors.background}; }
.day-heading h3 { flex: none; }
.day-heading p { text-align: right; }
.day > svg { margin-bottom: 4px; }
.entry { padding: 3px 8px; break-inside: avoid; }
.entry + .entry { border-top: 1px solid ${colors.divider}; }
.entry .row { align-items: baseline; gap: 0; }
.entry .time { flex: none; width: 38px; }
.entry .meal-type { flex: none; width: 82px; }
.entry .number { flex: none; width: 48px; }
.food:not(:last-child)::after { content: "\\a0·"; }
.note { white-space: pre-line; font-style: italic; }
.badge {
  padding: 0 5px; border: 1px solid ${colors.outline}; border-radius: 8px;
  font-size: 9px; font-weight: 600; white-space: nowrap;
}
.warning { border-color: ${colors.warning}; background: ${colors.warningTint}; }
.danger { border-color: ${colors.danger}; background: ${colors.dangerTint}; }`;

// Neighboring fills differ in lightness, so that the charts can be read in grayscale.
const CHART_STYLES = `
text { font-size: 9px; fill: ${colors.textSecondary}; text-anchor: middle; }
.tick { text-anchor: end; }
.strong { font-weight: 600; fill: ${colors.text}; }
.grid { stroke: ${colors.divider}; stroke-width: 0.75; fill: none; }
.target-area { fill: ${colors.glucoseBand}; opacity: 0.55; }
.target-line { stroke: ${colors.textSecondary}; stroke-width: 0.75; stroke-dasharray: 4 3; }
.outer-band { fill: ${colors.glucoseTint}; stroke: ${darkColors.glucose}; stroke-width: 0.5; }
.inner-band { fill: ${darkColors.glucose}; }
.median, .trace { fill: none; stroke: ${colors.glucose}; stroke-linecap: round; stroke-linejoin: round; }
.median { stroke-width: 2.5; }
.trace { stroke-width: 1.4; }
.sensor { fill: ${colors.glucose}; }
.meter { fill: white; stroke: ${colors.glucose}; stroke-width: 1.4; }
.limit-flag { fill: ${colors.danger}; }
.veryHigh { fill: ${colors.warning}; }
.high { fill: ${darkColors.onWarningTint}; }
.inRange { fill: ${colors.glucose}; }
.low { fill: ${darkColors.danger}; }
.veryLow { fill: ${colors.onDangerTint}; }
.meal { fill: ${colors.carbsMuted}; }
.unfinished { fill: ${colors.carbsTint}; stroke: ${colors.carbsMuted}; stroke-width: 0.75; }
.treatment { fill: ${colors.onDangerTint}; }
.meal-line { stroke: ${colors.carbsMuted}; stroke-width: 0.75; }
.meal-label { font-weight: 600; fill: ${colors.carbs}; }`;

export const REPORT_STYLES = PAGE_STYLES + OVERVIEW_STYLES + LOG_STYLES + CHART_STYLES;
