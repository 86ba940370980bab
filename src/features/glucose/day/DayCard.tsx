import { setHours } from 'date-fns/setHours';
import type { ReactNode } from 'react';

import { Card, StatisticRow, Text } from '@/design-system';
import { formatHour } from '@/domain/timeLabels';
import { useProfile } from '@/hooks/useProfile';

import { GlucoseChart } from '../chart/GlucoseChart';
import { summarizeDay } from './daySummary';
import type { GlucoseDay } from './loadGlucoseDay';

const CHART_HEIGHT = 200;
const TICK_HOURS = [0, 6, 12, 18, 24];

export function DayCard({ day, now }: { day: GlucoseDay; now: Date }): ReactNode {
  const { glucoseUnit } = useProfile();
  const summary = summarizeDay(day, glucoseUnit, now);
  if (!summary) return null;
  const timeTicks = TICK_HOURS.map((hour) => setHours(day.range.start, hour)).map((time) => ({
    time,
    label: formatHour(time),
  }));
  return (
    <Card>
      <StatisticRow statistics={summary.statistics} />
      <GlucoseChart
        range={day.range}
        samples={day.readings}
        meals={day.meals}
        timeTicks={timeTicks}
        unit={glucoseUnit}
        height={CHART_HEIGHT}
      />
      {summary.notes.length > 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {summary.notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
