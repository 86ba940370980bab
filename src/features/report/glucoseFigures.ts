import type { Statistic } from '@/design-system';
import { convertToMgDl, formatGlucoseValue, type GlucoseUnit } from '@/domain/glucose';
import {
  BAND_LIMITS,
  formatTargetRange,
  GLUCOSE_BAND_LABELS,
  GLUCOSE_BANDS,
  type GlucoseBand,
} from '@/domain/glucoseBands';
import {
  formatPercent,
  type GlucoseStatistics,
  SUFFICIENT_COVERAGE_PERCENT,
  SUFFICIENT_DAY_COUNT,
} from '@/domain/glucoseStatistics';
import { formatCount } from '@/domain/numbers';

export interface BandShare {
  band: GlucoseBand;
  label: string;
  /** "181–250" */
  limits: string;
  percent: number;
}

const DISPLAY_STEPS: Record<GlucoseUnit, number> = { 'mg/dL': 1, 'mmol/L': 0.1 };

const oneDecimalFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

function formatDecimalPercent(percent: number | null): string | null {
  return percent === null ? null : `${oneDecimalFormat.format(percent)}%`;
}

export function listGlucoseFigures(statistics: GlucoseStatistics, unit: GlucoseUnit): Statistic[] {
  const { basis, sampleCount, meanMgDl, cvPercent, gmiPercent } = statistics;
  return [
    {
      label: 'Mean glucose',
      value: formatGlucoseValue(meanMgDl, unit),
      unit,
      caption: formatCount(sampleCount, basis === 'time' ? 'sensor reading' : 'reading'),
    },
    {
      label: 'Glucose management indicator (GMI)',
      value: formatDecimalPercent(gmiPercent),
      caption:
        gmiPercent === null
          ? `needs ${SUFFICIENT_DAY_COUNT} days with ${SUFFICIENT_COVERAGE_PERCENT}% sensor coverage`
          : 'not a laboratory HbA1c',
    },
    {
      label: 'Variability (CV)',
      value: formatDecimalPercent(cvPercent),
      caption: 'standard deviation ÷ mean',
    },
    {
      label: 'Sensor coverage',
      value: formatPercent(statistics.sensorCoveragePercent),
      caption: 'share of the time with sensor data',
    },
  ];
}

/** Sparse readings say nothing about time, so their shares are of readings. */
export function getBandTitle({ basis, sampleCount }: GlucoseStatistics): string {
  return basis === 'time' ? 'Time in range' : `% of ${formatCount(sampleCount, 'reading')}`;
}

/** Returns the five bands, highest first. */
export function listBandShares(statistics: GlucoseStatistics, unit: GlucoseUnit): BandShare[] {
  const { lowMin, targetMin, targetMax, highMax } = BAND_LIMITS[unit];
  const step = DISPLAY_STEPS[unit];
  const formatLimit = (limit: number): string =>
    formatGlucoseValue(convertToMgDl(limit, unit), unit);
  const limitsByBand: Record<GlucoseBand, string> = {
    veryLow: `below ${formatLimit(lowMin)}`,
    low: `${formatLimit(lowMin)}–${formatLimit(targetMin - step)}`,
    inRange: formatTargetRange(unit),
    high: `${formatLimit(targetMax + step)}–${formatLimit(highMax)}`,
    veryHigh: `above ${formatLimit(highMax)}`,
  };
  return GLUCOSE_BANDS.map((band) => ({
    band,
    label: GLUCOSE_BAND_LABELS[band],
    limits: limitsByBand[band],
    percent: statistics.bandPercents[band],
  })).reverse();
}
