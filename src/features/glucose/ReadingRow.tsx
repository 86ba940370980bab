import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Badge, ListRow, Text } from '@/design-system';
import { formatTime } from '@/domain/dates';
import { formatReadingValue, type GlucoseSample, type GlucoseUnit } from '@/domain/glucose';

import { describeReading } from './readingLabels';

const DETAIL_WIDTH = 64;
const MAX_DETAIL_FONT_SCALE = 1.4;

interface ReadingRowProps {
  sample: GlucoseSample;
  unit: GlucoseUnit;
  /** Null leaves the column empty. */
  detail: string | null;
  onPress?: () => void;
}

export function ReadingRow({ sample, unit, detail, onPress }: ReadingRowProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_DETAIL_FONT_SCALE);
  const value = formatReadingValue(sample, unit);
  return (
    <ListRow
      title={formatTime(sample.takenAt)}
      titleColor="textSecondary"
      accessibilityLabel={[describeReading(sample, unit), detail].filter(Boolean).join(', ')}
      onPress={onPress}
      trailing={
        <>
          {sample.sensorLimitFlag ? (
            <Badge label={value} tone="warning" />
          ) : (
            <Text variant="label" style={styles.digits}>
              {value}
            </Text>
          )}
          <Text
            variant="bodySmall"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
            style={[styles.digits, { minWidth: DETAIL_WIDTH * fontScale }]}
          >
            {detail}
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
