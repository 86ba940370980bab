import { router, Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorSchemeContext, spacing } from '@/design-system';

import { CameraButton } from './CameraButton';
import { cameraColors } from './cameraColors';

interface CameraScreenProps {
  /** Fills the screen behind everything else. It is unmounted while the screen has no focus. */
  camera?: ReactNode;
  /** A `CameraButton`, shown opposite Close. */
  headerRight?: ReactNode;
  children?: ReactNode;
}

/** A dark, full-screen layout with no native header. */
export function CameraScreen({ camera, headerRight, children }: CameraScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      <Stack.Screen options={{ headerShown: false }} />
      {isFocused && <StatusBar style="light" />}
      {isFocused && camera}
      <ColorSchemeContext value="dark">
        <View style={[styles.header, { marginTop: insets.top }]}>
          <CameraButton icon="close" label="Close" onPress={router.back} />
          {headerRight}
        </View>
      </ColorSchemeContext>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: cameraColors.background },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
