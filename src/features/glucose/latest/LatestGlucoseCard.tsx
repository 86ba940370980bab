import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import {
  createThemedStyles,
  IconTile,
  ListCard,
  ListRow,
  Quantity,
  radius,
  spacing,
  Text,
} from '@/design-system';
import { formatDayAndTime, formatTime } from '@/domain/dates';
import { formatReadingValue } from '@/domain/glucose';
import { formatAge } from '@/domain/timeLabels';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useProfile } from '@/hooks/useProfile';

import { Sparkline } from '../chart/Sparkline';
import { formatReadingWithUnit } from '../readingLabels';
import { type LatestGlucose, loadLatestGlucose } from './loadLatestGlucose';

const STALE_AFTER_MINUTES = 30;
const SPARKLINE_DOMAIN = { minMgDl: 50, maxMgDl: 200 };
/** The padding of the screen and card, and the caption on one line. */
const RESERVED_WIDTH = 248;
const MAX_SPARKLINE_WIDTH = 128;

function openGlucose(): void {
  router.navigate('/glucose');
}

function LatestReading({ latest, range, samples }: LatestGlucose): ReactNode {
  const styles = useStyles();
  const { glucoseUnit } = useProfile();
  const { width: windowWidth } = useWindowDimensions();
  const now = useCurrentTime();
  const { takenAt } = latest;
  const isStale = differenceInMinutes(now, takenAt) > STALE_AFTER_MINUTES;
  const time =
    differenceInHours(now, takenAt) < 24 ? formatTime(takenAt) : formatDayAndTime(takenAt, now);
  const timeAndAge = `${time}, ${formatAge(takenAt, now)}`;

  return (
    <Pressable
      role="button"
      aria-label={`Glucose, ${formatReadingWithUnit(latest, glucoseUnit)}, ${timeAndAge}`}
      onPress={openGlucose}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <View style={styles.textColumn}>
        <Text variant="bodySmall" color="textSecondary">{`Glucose · ${timeAndAge}`}</Text>
        <Quantity
          size="medium"
          value={formatReadingValue(latest, glucoseUnit)}
          unit={latest.sensorLimitFlag ? undefined : glucoseUnit}
          color={isStale ? 'textSecondary' : 'glucose'}
        />
      </View>
      <Sparkline
        range={range}
        samples={samples}
        minimumDomain={SPARKLINE_DOMAIN}
        width={Math.min(windowWidth - RESERVED_WIDTH, MAX_SPARKLINE_WIDTH)}
        isMuted={isStale}
      />
    </Pressable>
  );
}

/** The latest reading on Today. It opens Glucose. */
export function LatestGlucoseCard(): ReactNode {
  const glucose = useDiaryQuery(['latestGlucose'], (database) =>
    loadLatestGlucose(database, new Date()),
  );
  if (glucose === undefined) return null;
  if (glucose) return <LatestReading {...glucose} />;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="water-outline" tone="glucose" />}
        title="Glucose"
        titleVariant="label"
        subtitle="Add a reading or import a file"
        hasChevron
        onPress={openGlucose}
      />
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  textColumn: { flex: 1 },
}));
