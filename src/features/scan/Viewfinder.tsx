import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ColorSchemeContext, radius, spacing } from '@/design-system';
import { cameraColors } from '@/features/camera/cameraColors';
import { CameraHint } from '@/features/camera/CameraHint';
import type { CameraState } from '@/services/device/captureTypes';

import { StatusPanel } from './StatusPanel';

const SCAN_TIMEOUT_MS = 10_000;
/** The frame starts this far above the middle, so that it stays put when a panel appears. */
const FRAME_OFFSET = 200;

interface ViewfinderProps {
  cameraState: CameraState;
  onTypeDigits: () => void;
}

/** Guides the user while the camera scans. Scanning continues behind "No barcode found". */
export function Viewfinder({ cameraState, onTypeDigits }: ViewfinderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const typeButton = { label: 'Type the digits', onPress: onTypeDigits };

  useEffect(() => {
    if (cameraState !== 'ready' || hasTimedOut) return;
    const timer = setTimeout(() => setHasTimedOut(true), SCAN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [cameraState, hasTimedOut]);

  const frame = (
    <View style={[styles.frameArea, { paddingTop: height / 2 - FRAME_OFFSET }]}>
      <View style={styles.frame} />
      {!hasTimedOut && <CameraHint message="Hold the barcode in the frame" />}
    </View>
  );

  if (cameraState === 'failed') {
    return (
      <StatusPanel
        icon="camera-off-outline"
        title="The camera could not start"
        message="You can type the barcode instead."
      >
        <Button {...typeButton} />
      </StatusPanel>
    );
  }
  if (hasTimedOut) {
    return (
      <StatusPanel
        icon="barcode-off"
        title="No barcode found"
        message="Hold the pack flat and a little further away, or turn on the torch."
        overlay={frame}
      >
        <Button label="Retry" onPress={() => setHasTimedOut(false)} />
        <Button variant="text" {...typeButton} />
      </StatusPanel>
    );
  }
  return (
    <ColorSchemeContext value="dark">
      {frame}
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <Button variant="secondary" icon="dialpad" {...typeButton} />
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  frameArea: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  frame: {
    width: 264,
    height: 160,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: cameraColors.foreground,
    boxShadow: `0 0 8px ${cameraColors.scrim}`,
  },
  footer: { alignItems: 'center', padding: spacing.xxl },
});
