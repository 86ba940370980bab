import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorSchemeContext, MIN_TOUCH_SIZE, spacing, StatusMessage } from '@/design-system';
import { CameraButton } from '@/features/camera/CameraButton';
import { CameraHint } from '@/features/camera/CameraHint';
import { CameraScreen } from '@/features/camera/CameraScreen';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/providers/ServicesContext';
import type { CameraHandle, CameraState } from '@/services/device/captureTypes';

import { ShutterButton } from './ShutterButton';
import type { PhotoSource } from './usePhotoCapture';

interface PhotoCameraProps {
  hasPermission: boolean;
  isCapturing: boolean;
  onCapture: (source: PhotoSource) => void;
}

export function PhotoCamera({
  hasPermission,
  isCapturing,
  onCapture,
}: PhotoCameraProps): ReactNode {
  const { CameraPreview, photos } = useServices();
  const playHaptic = useHaptics();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<CameraState>('starting');
  const [isFlashOn, setIsFlashOn] = useState(false);

  function takePhoto(): void {
    if (!cameraRef.current) return;
    playHaptic('impact');
    onCapture(cameraRef.current.takePhoto);
  }

  return (
    <CameraScreen
      camera={
        hasPermission && (
          <CameraPreview ref={cameraRef} isFlashOn={isFlashOn} onStateChange={setCameraState} />
        )
      }
      headerRight={
        <CameraButton
          icon={isFlashOn ? 'flash' : 'flash-off'}
          label={isFlashOn ? 'Turn the flash off' : 'Turn the flash on'}
          isActive={isFlashOn}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      }
    >
      <ColorSchemeContext value="dark">
        <View style={[styles.overlay, { marginBottom: insets.bottom }]}>
          {cameraState === 'failed' ? (
            <StatusMessage
              icon="camera-off-outline"
              tone="warning"
              title="The camera could not start"
              message="Choose a photo from your library instead."
            />
          ) : (
            <CameraHint message="Fit the whole meal in the picture" />
          )}
          <View style={styles.controls}>
            <CameraButton
              icon="image-outline"
              label="Choose from library"
              onPress={() => onCapture(photos.pickPhoto)}
            />
            <ShutterButton
              isDisabled={cameraState !== 'ready'}
              isLoading={isCapturing}
              onPress={takePhoto}
            />
            <View style={styles.spacer} />
          </View>
        </View>
      </ColorSchemeContext>
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', gap: spacing.xl, padding: spacing.xxl },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  spacer: { width: MIN_TOUCH_SIZE },
});
