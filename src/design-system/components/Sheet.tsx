import { type NativeStackNavigationOptions, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../tokens/layout';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Text } from './Text';

const HEIGHT_RATIO = 0.85;

/** There is one detent because Android lays a sheet out at its tallest, hiding the footer at others. */
export const sheetRouteOptions: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: [HEIGHT_RATIO],
  sheetGrabberVisible: true,
  sheetCornerRadius: radius.sheet,
};

/**
 * Returns how far react-native-screens moves a sheet up for the keyboard. On Android that is the
 * space above the sheet less the navigation bar, which leaves the footer behind the keyboard.
 */
function useSystemShift(): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (Platform.OS !== 'android') return 0;
  return Math.max(0, (height - insets.top) * (1 - HEIGHT_RATIO) - insets.bottom);
}

interface SheetProps {
  title: string;
  /** Shown before the close button. */
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/**
 * The content of a route under `sheets/`.
 *
 * On iOS, react-native-screens stretches a sheet's scroll view over the whole sheet and allows one
 * sibling. The header and footer therefore share an overlay, and their heights pad the content.
 */
export function Sheet({ title, headerAction, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const systemShift = useSystemShift();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        testID="sheet"
        // The default mode wraps the scroll view, which must be a direct child of the sheet.
        mode="layout"
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        style={[StyleSheet.absoluteFill, styles.scrollView]}
        contentContainerStyle={[
          styles.content,
          { paddingTop: headerHeight, paddingBottom: footerHeight + spacing.lg },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <View
        collapsable={false}
        pointerEvents="box-none"
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        <View
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          style={styles.header}
        >
          <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {headerAction}
          <IconButton icon="close" label="Close" onPress={router.back} />
        </View>
        <Footer systemShift={systemShift} onHeightChange={setFooterHeight}>
          {footer}
        </Footer>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { backgroundColor: colors.background },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  overlay: { justifyContent: 'space-between' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
}));
