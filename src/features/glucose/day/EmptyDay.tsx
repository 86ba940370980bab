import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListCard, ListRow, spacing, StatusMessage } from '@/design-system';
import { formatRelativeDay } from '@/domain/dates';

import type { GlucoseDay } from './loadGlucoseDay';

interface EmptyDayProps {
  day: GlucoseDay;
  now: Date;
  onSelectDay: (day: Date) => void;
}

/** Offers the closest days that have readings. */
export function EmptyDay({ day, now, onSelectDay }: EmptyDayProps): ReactNode {
  const links = [
    { title: 'Earlier readings', reading: day.previousReading },
    { title: 'Later readings', reading: day.nextReading },
  ];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage
        icon="water-outline"
        tone="glucose"
        title={now < day.range.end ? 'No readings yet today' : 'No readings on this day'}
        message="Add a reading or import a file."
      />
      <ListCard>
        {links.map(
          ({ title, reading }) =>
            reading && (
              <ListRow
                key={title}
                title={title}
                value={formatRelativeDay(reading.takenAt, now)}
                hasChevron
                onPress={() => onSelectDay(new Date(reading.takenAt))}
              />
            ),
        )}
      </ListCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
});
