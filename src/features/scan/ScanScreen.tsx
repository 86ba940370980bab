import { type ReactNode, useRef, useState } from 'react';

import { CameraButton } from '@/features/camera/CameraButton';
import { CameraScreen } from '@/features/camera/CameraScreen';
import { PermissionRefusedScreen } from '@/features/permissions/PermissionRefusedScreen';
import { usePermission } from '@/features/permissions/usePermission';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/providers/ServicesContext';
import type { CameraState, ScannedBarcode } from '@/services/device/captureTypes';

import { BarcodeEntry } from './BarcodeEntry';
import { ProductLookup } from './ProductLookup';
import { Viewfinder } from './Viewfinder';

type ScanStep = { name: 'scan' | 'type' } | { name: 'lookup'; barcode: ScannedBarcode };

/** Takes a `mealId` parameter to add the product to the meal that Review has open. */
export function ScanScreen(): ReactNode {
  const { CameraPreview } = useServices();
  const playHaptic = useHaptics();
  const permission = usePermission('camera');
  const [step, setStep] = useState<ScanStep>({ name: 'scan' });
  const [cameraState, setCameraState] = useState<CameraState>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isProductEdited, setIsProductEdited] = useState(false);
  const hasScannedRef = useRef(false);
  const isScanning = step.name === 'scan';

  const startLookup = (barcode: ScannedBarcode): void => setStep({ name: 'lookup', barcode });

  function handleBarcode(barcode: ScannedBarcode): void {
    // The camera can report several frames before the next render turns scanning off.
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    playHaptic('selection');
    startLookup(barcode);
  }

  function restartScan(): void {
    hasScannedRef.current = false;
    setIsProductEdited(false);
    setStep({ name: 'scan' });
  }

  const confirmRestart = useDiscardConfirmation(isProductEdited, restartScan);

  if (permission === 'refused' && isScanning) {
    return (
      <PermissionRefusedScreen
        title="Scan"
        permission="camera"
        message="Farro needs the camera to read a barcode. Allow it in Settings, or type the digits under the bars."
        alternative={{ label: 'Type the digits', onPress: () => setStep({ name: 'type' }) }}
      />
    );
  }
  return (
    <CameraScreen
      camera={
        permission === 'granted' && (
          <CameraPreview
            isTorchOn={isTorchOn && isScanning}
            onBarcodeScanned={isScanning ? handleBarcode : undefined}
            onStateChange={setCameraState}
          />
        )
      }
      headerRight={
        isScanning ? (
          <CameraButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
            isActive={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        ) : (
          <CameraButton icon="barcode-scan" label="Scan again" onPress={confirmRestart} />
        )
      }
    >
      {isScanning && (
        <Viewfinder cameraState={cameraState} onTypeDigits={() => setStep({ name: 'type' })} />
      )}
      {step.name === 'type' && <BarcodeEntry onSubmit={startLookup} />}
      {step.name === 'lookup' && (
        <ProductLookup
          scannedBarcode={step.barcode}
          onCancel={restartScan}
          onEditedChange={setIsProductEdited}
        />
      )}
    </CameraScreen>
  );
}
