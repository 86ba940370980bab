import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, spacing, Text, useColors } from '@/design-system';
import type { GlucoseUnit } from '@/domain/glucose';
import { formatTargetRange } from '@/domain/glucoseBands';
import { formatPercent, type GlucoseStatistics } from '@/domain/glucoseStatistics';

interface RangeBarProps {
  statistics: GlucoseStatistics;
  unit: GlucoseUnit;
}

/** The shares below, within and above the target range. */
export function RangeBar({ statistics, unit }: RangeBarProps): ReactNode {
  const colors = useColors();
  const { veryLow, low, inRange, high, veryHigh } = statistics.bandPercents;
  const belowPercent = veryLow + low;
  const abovePercent = high + veryHigh;
  const segments: { label: string; percent: number; color: ColorName }[] = [
    { label: `Below ${formatPercent(belowPercent)}`, percent: belowPercent, color: 'danger' },
    { label: formatTargetRange(unit), percent: inRange, color: 'glucose' },
    { label: `Above ${formatPercent(abovePercent)}`, percent: abovePercent, color: 'warning' },
  ];

  return (
    <View accessible style={styles.container}>
      <View style={styles.bar}>
        {segments
          .filter(({ percent }) => percent > 0)
          .map(({ percent, color }) => (
            <View
              key={color}
              style={[styles.segment, { flex: percent, backgroundColor: colors[color] }]}
            />
          ))}
      </View>
      <View style={styles.labels}>
        {segments.map(({ label }) => (
          <Text key={label} variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: spacing.xxs },
  segment: { minWidth: spacing.xs, height: spacing.md, borderRadius: radius.bar },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
