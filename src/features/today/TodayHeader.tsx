import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, MIN_TOUCH_SIZE, spacing, Text } from '@/design-system';
import { formatLongDay } from '@/domain/dates';

export function TodayHeader({ now }: { now: Date }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <Text role="heading" variant="labelSmall" align="center" style={styles.date}>
        {formatLongDay(now)}
      </Text>
      <View style={styles.side}>
        <IconButton
          icon="export-variant"
          label="Share report"
          onPress={() => router.navigate('/report')}
        />
        <IconButton icon="poll" label="History" onPress={() => router.navigate('/history')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.sm,
    marginBottom: -spacing.md,
  },
  side: { width: 2 * MIN_TOUCH_SIZE, flexDirection: 'row' },
  date: { flex: 1 },
});
