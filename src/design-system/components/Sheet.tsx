import { type NativeStackNavigationOptions, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../tokens/layout';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** There is one detent because Android lays a sheet out at its tallest, hiding the footer at others. */
export const sheetRouteOptions: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: [0.85],
  sheetGrabberVisible: true,
  sheetCornerRadius: radius.sheet,
};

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
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <ScrollView
        testID="sheet"
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        style={[StyleSheet.absoluteFill, styles.scrollView]}
        contentContainerStyle={[
          styles.content,
          { paddingTop: headerHeight, paddingBottom: footerHeight + spacing.lg },
        ]}
      >
        {children}
      </ScrollView>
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
        {/* Android moves the whole sheet above the keyboard. */}
        <Footer followsKeyboard={Platform.OS === 'ios'} onHeightChange={setFooterHeight}>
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
