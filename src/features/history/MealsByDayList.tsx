import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCardCell, Section, spacing } from '@/design-system';
import type { DayTotal } from '@/domain/dailyCarbs';
import { formatGrams } from '@/domain/numbers';
import { formatDayHeading } from '@/domain/timeLabels';
import { MealRow } from '@/features/meals/MealRow';

import { buildHistoryRows, type HistoryRow } from './historyRows';
import type { MealPages } from './useMealPages';

function DayHeading({ day, totalCarbsG, now }: DayTotal & { now: Date }): ReactNode {
  return (
    <View style={styles.heading}>
      <Section
        title={isSameDay(day, now) ? 'Today' : formatDayHeading(day, now)}
        detail={totalCarbsG === null ? undefined : formatGrams(totalCarbsG)}
      />
    </View>
  );
}

interface MealsByDayListProps {
  pages: MealPages;
  dayTotals?: readonly DayTotal[];
  now: Date;
  header: ReactElement;
  /** Shown under the header when nothing matches. */
  emptyState: ReactElement;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
}

export function MealsByDayList({
  pages,
  dayTotals = [],
  now,
  header,
  emptyState,
  scrollResetKey,
}: MealsByDayListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={buildHistoryRows(pages.meals, dayTotals)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + spacing.xxl,
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        pages.totalCount === 0 ? <View style={styles.empty}>{emptyState}</View> : null
      }
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={2}
      renderItem={({ item: row }) =>
        row.type === 'day' ? (
          <DayHeading day={row.day} totalCarbsG={row.totalCarbsG} now={now} />
        ) : (
          <ListCardCell isFirst={row.isFirst} isLast={row.isLast}>
            <MealRow meal={row.meal} />
          </ListCardCell>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  empty: { paddingTop: spacing.xxxl },
});
