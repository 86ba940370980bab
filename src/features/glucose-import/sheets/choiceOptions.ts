import { DATE_ORDER_LABELS, DEVICE_KIND_LABELS, formatDateSpan } from '../choiceLabels';
import type { DateOrder, DateOrderOption, DeviceKind, FileUnit } from '../reader/types';

export interface ChoiceOption<Value> {
  value: Value;
  title: string;
  subtitle: string;
}

export const UNIT_OPTIONS: ChoiceOption<FileUnit>[] = [
  { value: 'mg/dL', title: 'mg/dL', subtitle: 'Values such as 70 or 180' },
  { value: 'mmol/L', title: 'mmol/L', subtitle: 'Values such as 3.9 or 10.0' },
  { value: 'g/L', title: 'g/L', subtitle: 'Values such as 0.70 or 1.80' },
];

export const DEVICE_KIND_OPTIONS: ChoiceOption<DeviceKind>[] = [
  { value: 'sensor', title: DEVICE_KIND_LABELS.sensor, subtitle: 'A continuous or flash monitor' },
  { value: 'meter', title: DEVICE_KIND_LABELS.meter, subtitle: 'Finger-stick tests' },
];

function convertToLocalDay(utcDayMs: number): Date {
  const date = new Date(utcDayMs);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

export function listDateOptions(options: DateOrderOption[]): ChoiceOption<DateOrder>[] {
  return options.map(({ order, firstDayMs, lastDayMs }) => ({
    value: order,
    title: DATE_ORDER_LABELS[order],
    subtitle: formatDateSpan(convertToLocalDay(firstDayMs), convertToLocalDay(lastDayMs)),
  }));
}
