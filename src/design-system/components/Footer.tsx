import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../tokens/layout';

interface FooterProps {
  followsKeyboard: boolean;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The action area at the bottom of a `Screen` or `Sheet`. */
export function Footer({ followsKeyboard, onHeightChange, children }: FooterProps): ReactNode {
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  return (
    <KeyboardStickyView enabled={followsKeyboard} offset={{ opened: bottomInset }}>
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
  },
}));
