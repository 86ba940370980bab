import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Screen, StatusMessage, TextButton } from '@/design-system';
import { getDayRange } from '@/domain/dates';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useHaptics } from '@/hooks/useHaptics';

import { DayNavigator } from './DayNavigator';
import { DayReadings } from './DayReadings';
import { EmptyDay } from './EmptyDay';
import { loadGlucoseDay } from './loadGlucoseDay';

function openImport(): void {
  router.navigate('/glucose-import');
}

function AddReadingButton(): ReactNode {
  return (
    <Button icon="plus" label="Add reading" onPress={() => router.navigate('/sheets/reading')} />
  );
}

function NoReadingsScreen(): ReactNode {
  return (
    <Screen
      title="Glucose"
      footer={
        <>
          <AddReadingButton />
          <Button
            variant="secondary"
            icon="tray-arrow-down"
            label="Import CSV"
            onPress={openImport}
          />
        </>
      }
    >
      <StatusMessage
        icon="water-outline"
        tone="glucose"
        title="No readings yet"
        message="Type in a reading, or import the CSV file from your sensor or meter. Each meal then shows the glucose around it."
      />
    </Screen>
  );
}

/** Shows the day that contains the route's `takenAt` parameter, or today. */
export function GlucoseScreen(): ReactNode {
  const { takenAt = '' } = useLocalSearchParams<{ takenAt?: string }>();
  const now = useCurrentTime();
  const playHaptic = useHaptics();
  const requestedTime = new Date(takenAt);
  const range = getDayRange(requestedTime < now ? requestedTime : now);
  const day = useDiaryQuery(['glucoseDay', range], (database) => loadGlucoseDay(database, range), {
    keepsPreviousData: true,
  });

  function selectDay(time: Date): void {
    playHaptic('selection');
    router.setParams({ takenAt: time.toISOString() });
  }

  const isDayEmpty = day?.readings.length === 0;
  if (isDayEmpty && !day.previousReading && !day.nextReading) return <NoReadingsScreen />;
  return (
    <Screen
      title="Glucose"
      isScrollable={false}
      headerRight={
        <TextButton label="Import" accessibilityLabel="Import CSV" onPress={openImport} />
      }
      footer={<AddReadingButton />}
    >
      {day && <DayNavigator day={range.start} now={now} onChange={selectDay} />}
      {day && isDayEmpty && <EmptyDay day={day} now={now} onSelectDay={selectDay} />}
      {day && !isDayEmpty && <DayReadings day={day} now={now} />}
    </Screen>
  );
}
