import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../tokens/layout';
import { Text } from './Text';

interface TotalBarProps {
  caption: string;
  total: string;
  /** The primary button. */
  children: ReactNode;
}

/** Footer content: a live total beside the primary button. */
export function TotalBar({ caption, total, children }: TotalBarProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(total, { skipsInitialMessage: true });
  return (
    <View style={styles.bar}>
      <View style={styles.divider} />
      <View accessible style={styles.column}>
        <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {caption}
        </Text>
        <Text variant="labelLarge">{total}</Text>
      </View>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  divider: {
    position: 'absolute',
    top: -spacing.md,
    left: -spacing.lg,
    right: -spacing.lg,
    height: 1,
    backgroundColor: colors.divider,
  },
  column: { flex: 1 },
}));
