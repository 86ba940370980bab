import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from './captureTypes';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean8', 'ean13', 'upc_a', 'upc_e'] };

export function CameraPreview({
  ref,
  isFlashOn = false,
  isTorchOn = false,
  onStateChange,
  onBarcodeScanned,
}: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called after the camera unmounted');
      const { uri } = await cameraRef.current.takePictureAsync({ quality: 0.9 });
      return uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      flash={isFlashOn ? 'on' : 'off'}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={
        onBarcodeScanned &&
        (({ data, type }) => onBarcodeScanned({ digits: data, isUpcE: type === 'upc_e' }))
      }
      onCameraReady={() => onStateChange('ready')}
      onMountError={() => onStateChange('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}
