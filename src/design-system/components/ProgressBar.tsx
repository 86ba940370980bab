import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../tokens/layout';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** A whole number from 0 to 100. */
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.bar, backgroundColor: colors.secondary },
  fill: { flex: 1, borderRadius: radius.bar, backgroundColor: colors.primary },
}));
