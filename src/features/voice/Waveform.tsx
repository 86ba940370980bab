import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '@/design-system';
import type { RecorderStatus } from '@/services/device/captureTypes';

const BAR_COUNT = 35;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 72;
/** The levels drawn as the lowest and the highest bar. */
const MIN_LEVEL_DB = -50;
const MAX_LEVEL_DB = -8;

function getBarHeight(levelDb: number): number {
  const share = (levelDb - MIN_LEVEL_DB) / (MAX_LEVEL_DB - MIN_LEVEL_DB);
  return Math.max(MIN_BAR_HEIGHT, Math.min(share, 1) * MAX_BAR_HEIGHT);
}

/** The input level of the latest `statuses`, one bar for each. */
export function Waveform({ statuses }: { statuses: RecorderStatus[] }): ReactNode {
  const styles = useStyles();
  const latestStatuses = statuses.slice(-BAR_COUNT);
  return (
    <View aria-hidden style={styles.waveform}>
      {Array.from({ length: BAR_COUNT }, (_value, index) => {
        const status = latestStatuses[index];
        return (
          <View
            key={index}
            style={[styles.bar, status && [styles.level, { height: getBarHeight(status.levelDb) }]]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  waveform: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 4 },
  bar: {
    width: 4,
    height: MIN_BAR_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  level: { backgroundColor: colors.primary },
}));
