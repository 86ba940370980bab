import { formatTime } from '@/domain/dates';
import { formatReadingValue, type GlucoseSample, type GlucoseUnit } from '@/domain/glucose';

/** "121 mg/dL". LOW and HIGH have no unit. */
export function formatReadingWithUnit(sample: GlucoseSample, unit: GlucoseUnit): string {
  const value = formatReadingValue(sample, unit);
  return sample.sensorLimitFlag ? value : `${value} ${unit}`;
}

/** "121 mg/dL at 17:20" */
export function describeReading(sample: GlucoseSample, unit: GlucoseUnit): string {
  return `${formatReadingWithUnit(sample, unit)} at ${formatTime(sample.takenAt)}`;
}
