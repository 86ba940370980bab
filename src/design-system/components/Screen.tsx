import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../tokens/layout';
import { Footer } from './Footer';

/** The fraction of the window kept visible under a focused field, for its error or suggestions. */
const SPACE_BELOW_FIELD_RATIO = 0.16;

interface ScreenProps {
  /** The title of the native header. Without it the screen has no header. */
  title?: string;
  /** Replaces the back button. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` is a virtualized list, which scrolls and pads itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  headerLeft,
  headerRight,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { height: windowHeight } = useWindowDimensions();
  const hasHeader = title !== undefined;

  return (
    <View style={[styles.screen, !hasHeader && { paddingTop: insets.top }]}>
      <Stack.Screen
        options={{
          title,
          headerShown: hasHeader,
          headerLeft: headerLeft
            ? () => <View testID="header-action">{headerLeft}</View>
            : undefined,
          headerRight: headerRight
            ? () => <View testID="header-action">{headerRight}</View>
            : undefined,
        }}
      />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + windowHeight * SPACE_BELOW_FIELD_RATIO}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: insets.bottom + spacing.xxl },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? <Footer onHeightChange={setFooterHeight}>{footer}</Footer> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
