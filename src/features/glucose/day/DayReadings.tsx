import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCardCell, Section, spacing } from '@/design-system';
import { formatCount } from '@/domain/numbers';
import { useProfile } from '@/hooks/useProfile';

import { ReadingRow } from '../ReadingRow';
import { DayCard } from './DayCard';
import type { GlucoseDay } from './loadGlucoseDay';

const SOURCE_LABELS = { manual: 'Manual', import: 'Imported' };

/** The day's chart, then its readings with the newest first. */
export function DayReadings({ day, now }: { day: GlucoseDay; now: Date }): ReactNode {
  const { glucoseUnit } = useProfile();
  const readings = [...day.readings].reverse();
  return (
    <FlashList
      data={readings}
      keyExtractor={(reading) => reading.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <DayCard day={day} now={now} />
          <Section title={formatCount(readings.length, 'reading')} detail={glucoseUnit} />
        </View>
      }
      renderItem={({ item: reading, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === readings.length - 1}>
          <ReadingRow
            sample={reading}
            unit={glucoseUnit}
            detail={SOURCE_LABELS[reading.source]}
            onPress={() =>
              router.navigate({ pathname: '/sheets/reading', params: { readingId: reading.id } })
            }
          />
        </ListCardCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
});
