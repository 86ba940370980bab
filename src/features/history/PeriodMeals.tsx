import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listDayTotals } from '@/db/historyRepository';
import { Card, Quantity, spacing, StatusMessage, Text } from '@/design-system';
import { type DayTotal, getDailyAverage } from '@/domain/dailyCarbs';
import { formatCount, formatNumber } from '@/domain/numbers';
import { formatPeriodRange } from '@/features/period/period';
import { PeriodPicker } from '@/features/period/PeriodPicker';
import type { PeriodSelection } from '@/features/period/usePeriod';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

import { getDaysPerBar } from './carbBars';
import { CarbChart } from './CarbChart';
import { MealsByDayList } from './MealsByDayList';
import { useMealPages } from './useMealPages';

function DailyCarbsCard({ days, now }: { days: DayTotal[]; now: Date }): ReactNode {
  const { averageCarbsG, dayCount } = getDailyAverage(days, now);
  const coverage = dayCount > 0 ? formatCount(dayCount, 'full day') : 'no full day yet';
  const daysPerBar = getDaysPerBar(days.length);
  return (
    <Card style={{ gap: 0 }}>
      <View accessible>
        <Text variant="bodySmall" color="textSecondary">{`Daily average · ${coverage}`}</Text>
        <Quantity
          size="medium"
          value={averageCarbsG === null ? null : formatNumber(Math.round(averageCarbsG))}
          unit="g"
        />
      </View>
      <CarbChart days={days} now={now} />
      {daysPerBar > 1 && (
        <Text variant="bodySmall" color="textSecondary" style={{ paddingTop: spacing.sm }}>
          {`Each bar is the daily average of ${daysPerBar} days.`}
        </Text>
      )}
    </Card>
  );
}

export function PeriodMeals({ selection }: { selection: PeriodSelection }): ReactNode {
  const { range, now } = selection;
  const pages = useMealPages({ range });
  const days = useDiaryQuery(['dayTotals', range], (database) => listDayTotals(database, range), {
    keepsPreviousData: true,
  });
  return (
    <MealsByDayList
      pages={pages}
      dayTotals={days}
      now={now}
      header={
        <View style={{ gap: spacing.md, paddingTop: spacing.xs }}>
          <PeriodPicker {...selection} />
          {days?.some((day) => day.totalCarbsG !== null) && (
            <DailyCarbsCard days={days} now={now} />
          )}
        </View>
      }
      emptyState={
        <StatusMessage
          icon="calendar-blank-outline"
          title="No meals in this period"
          message={`Nothing was logged for ${formatPeriodRange(range)}. Choose another period, or log a meal from Today.`}
        />
      }
    />
  );
}
