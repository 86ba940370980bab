import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { type GlucoseSample, MAX_GLUCOSE_MG_DL, MIN_GLUCOSE_MG_DL } from '@/domain/glucose';
import { sumValues } from '@/domain/numbers';
import { memoize } from '@/utils/memoize';

import { scaleCheckpoint, visitInSlices } from './checkpoints';
import type { ExportFormat } from './formats';
import type { TableContent } from './measurements';
import { findSecondPasses, type TimedMeasurement } from './repeatedHour';
import { recordSkippedRow } from './skippedRows';
import { createWallClockConverter, type WallClockConverter } from './timeZones';
import type {
  Checkpoint,
  DateOrder,
  DeviceKind,
  FileUnit,
  Measurement,
  SkippedRows,
} from './types';
import { convertAmountToMgDl } from './units';

/** Earlier dates come from a device whose clock was never set. */
const EARLIEST_DAY_MS = Date.UTC(1990, 0, 1);
const SENSOR_LIMITS_MG_DL = { low: 40, high: 400 };
const METER_LIMITS_MG_DL = { low: MIN_GLUCOSE_MG_DL, high: MAX_GLUCOSE_MG_DL };
const MAX_SENSOR_INTERVAL_MS = 16 * millisecondsInMinute;
const MIN_SENSOR_INTERVAL_COUNT = 5;
const CONVERSION_PROGRESS_SHARE = 0.5;

interface SampleSettings {
  format: ExportFormat;
  dateOrder: DateOrder;
  units: Map<FileUnit | null, FileUnit>;
  timeZone: string;
  /** Overrides the kind of every reading. */
  deviceKind: DeviceKind | undefined;
  now: Date;
}

type UnsortedSample = Omit<GlucoseSample, 'takenAt'> & { instantMs: number };

/** The state that all series of one file share. */
interface Conversion {
  settings: SampleSettings;
  getWallClockConverter: (timeZone: string) => WallClockConverter;
  samplesByDay: Map<number, UnsortedSample[]>;
  skippedRows: SkippedRows;
}

/** A series is from a sensor if most of its readings follow each other within minutes. */
function inferDeviceKind(series: TimedMeasurement[]): DeviceKind {
  const shortIntervalCount = series.filter((entry, index) => {
    const intervalMs = Math.abs(entry.earlierMs - (series[index - 1]?.earlierMs ?? Infinity));
    return intervalMs > 0 && intervalMs <= MAX_SENSOR_INTERVAL_MS;
  }).length;
  return shortIntervalCount >= Math.max(MIN_SENSOR_INTERVAL_COUNT, series.length * 0.6)
    ? 'sensor'
    : 'meter';
}

/** Returns null for a value outside the accepted range. */
function getValueMgDl({ value, deviceKind }: Measurement, settings: SampleSettings): number | null {
  const { highLimitMgDl, minimumMgDl = MIN_GLUCOSE_MG_DL } = settings.format;
  const unit = settings.units.get(value.unit);
  const valueMgDl = value.amount !== null && unit ? convertAmountToMgDl(value.amount, unit) : NaN;
  if (valueMgDl >= minimumMgDl && valueMgDl <= MAX_GLUCOSE_MG_DL) return valueMgDl;
  if (value.flag === null) return null;
  if (value.flag === 'high' && highLimitMgDl) return highLimitMgDl;
  // The narrower limits of a sensor are also true of an unknown device.
  const isMeter = (settings.deviceKind ?? deviceKind) === 'meter';
  return (isMeter ? METER_LIMITS_MG_DL : SENSOR_LIMITS_MG_DL)[value.flag];
}

/** Sorts one day at a time, because a single sort of a large file would block the UI. */
async function sortDistinctSamples(
  { samplesByDay, skippedRows }: Conversion,
  checkpoint: Checkpoint,
): Promise<GlucoseSample[]> {
  const samples: GlucoseSample[] = [];
  const days = [...samplesByDay].sort(([firstDay], [secondDay]) => firstDay - secondDay);
  for (const [index, [, daySamples]] of days.entries()) {
    daySamples.sort(
      (first, second) => first.instantMs - second.instantMs || first.valueMgDl - second.valueMgDl,
    );
    daySamples.forEach(({ instantMs, valueMgDl, deviceKind, sensorLimitFlag }, sampleIndex) => {
      const previous = daySamples[sampleIndex - 1];
      if (previous?.instantMs === instantMs && previous.valueMgDl === valueMgDl) {
        return recordSkippedRow(skippedRows, 'duplicate');
      }
      const takenAt = new Date(instantMs).toISOString();
      samples.push({ takenAt, valueMgDl, deviceKind, sensorLimitFlag });
    });
    await checkpoint((index + 1) / days.length);
  }
  return samples;
}

async function resolveInstants(
  measurements: Measurement[],
  { settings, getWallClockConverter, skippedRows }: Conversion,
  checkpoint: Checkpoint,
): Promise<TimedMeasurement[]> {
  const latestDayMs = settings.now.getTime() + millisecondsInDay;
  const series: TimedMeasurement[] = [];
  await visitInSlices(measurements, checkpoint, (measurement) => {
    const { date, timeOfDayMs, zone } = measurement.time;
    const dayMs = date[settings.dateOrder] ?? -Infinity;
    if (dayMs < EARLIEST_DAY_MS) return recordSkippedRow(skippedRows, 'invalidTime');
    if (dayMs > latestDayMs) return recordSkippedRow(skippedRows, 'future');
    const wallClockMs = dayMs + timeOfDayMs;
    const { earlierMs, laterMs } =
      typeof zone === 'number'
        ? { earlierMs: wallClockMs - zone, laterMs: wallClockMs - zone }
        : getWallClockConverter(zone ?? settings.timeZone)(wallClockMs);
    series.push({ measurement, earlierMs, laterMs });
  });
  return series;
}

async function addSeries(
  measurements: Measurement[],
  conversion: Conversion,
  checkpoint: Checkpoint,
): Promise<void> {
  const { settings, samplesByDay, skippedRows } = conversion;
  const nowMs = settings.now.getTime();
  const series = await resolveInstants(
    measurements,
    conversion,
    scaleCheckpoint(checkpoint, 0, 0.5),
  );
  const secondPasses = findSecondPasses(series);
  let inferredKind: DeviceKind | undefined;
  const getInferredKind = (): DeviceKind => (inferredKind ??= inferDeviceKind(series));

  await visitInSlices(series, scaleCheckpoint(checkpoint, 0.5, 1), (entry) => {
    const instantMs = secondPasses.has(entry) ? entry.laterMs : entry.earlierMs;
    const valueMgDl = getValueMgDl(entry.measurement, settings);
    if (valueMgDl === null) return recordSkippedRow(skippedRows, 'outOfRange');
    if (instantMs > nowMs) return recordSkippedRow(skippedRows, 'future');
    const dayIndex = Math.floor(instantMs / millisecondsInDay);
    if (!samplesByDay.has(dayIndex)) samplesByDay.set(dayIndex, []);
    samplesByDay.get(dayIndex)?.push({
      instantMs,
      valueMgDl,
      deviceKind: settings.deviceKind ?? entry.measurement.deviceKind ?? getInferredKind(),
      sensorLimitFlag: entry.measurement.value.flag,
    });
  });
}

/** Returns the valid, distinct readings, oldest first, and adds the others to `skippedRows`. */
export async function buildSamples(
  { seriesList, skippedRows }: TableContent,
  settings: SampleSettings,
  checkpoint: Checkpoint,
): Promise<GlucoseSample[]> {
  const getWallClockConverter = memoize(createWallClockConverter);
  const conversion = { settings, getWallClockConverter, samplesByDay: new Map(), skippedRows };
  const measurementCount = sumValues(seriesList.map((series) => series.length));
  let progress = 0;
  for (const series of seriesList) {
    const share = (CONVERSION_PROGRESS_SHARE * series.length) / measurementCount;
    await addSeries(series, conversion, scaleCheckpoint(checkpoint, progress, progress + share));
    progress += share;
  }
  return sortDistinctSamples(conversion, scaleCheckpoint(checkpoint, CONVERSION_PROGRESS_SHARE, 1));
}
