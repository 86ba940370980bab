import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { TimeRange } from '@/domain/dates';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { getPeriodRange, parsePeriod, type Period, type PeriodParams } from './period';

export interface PeriodSelection {
  period: Period;
  setPeriod: (period: Period) => void;
  /** The whole local days of `period`. A preset moves on at midnight. */
  range: TimeRange;
  now: Date;
}

/** Holds a screen's period, starting from the route's parameters. */
export function usePeriod(): PeriodSelection {
  const params = useLocalSearchParams<PeriodParams>();
  const [period, setPeriod] = useState(() => parsePeriod(params));
  const now = useCurrentTime();
  return { period, setPeriod, range: getPeriodRange(period, now), now };
}
