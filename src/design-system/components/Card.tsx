import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../tokens/layout';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    padding: spacing.lg,
    gap: spacing.md,
  },
}));
