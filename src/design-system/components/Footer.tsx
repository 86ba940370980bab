import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../tokens/layout';

interface FooterProps {
  /** How far the system itself moves the footer up when the keyboard opens. */
  systemShift?: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The action area at the bottom of a `Screen` or `Sheet`. */
export function Footer({ systemShift = 0, onHeightChange, children }: FooterProps): ReactNode {
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset + systemShift }}>
      <View
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: Math.max(bottomInset + spacing.sm, spacing.lg) }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
    // Fades the content that scrolls under the footer.
    boxShadow: `0 -4px 8px 2px ${colors.background}`,
  },
}));
