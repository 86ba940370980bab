import { type ComponentType, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import type { CameraPreviewProps } from '@/services/device/captureTypes';

import type { ScenarioStore } from './scenarios';

const SIMULATED_BARCODE = { digits: '3017620422003', isUpcE: false };
const SCAN_DELAY_MS = 600;

/** Wraps `CameraPreview` so that it reports a barcode while the `barcode` scenario is "in view". */
export function withSimulatedBarcode(
  CameraPreview: ComponentType<CameraPreviewProps>,
  scenarios: ScenarioStore,
): ComponentType<CameraPreviewProps> {
  return function SimulatedBarcodeCamera(props): ReactNode {
    const isInView = useStore(scenarios, ({ barcode }) => barcode === 'in view');
    const { onBarcodeScanned } = props;

    useEffect(() => {
      if (!isInView) return;
      const timer = setTimeout(() => onBarcodeScanned?.(SIMULATED_BARCODE), SCAN_DELAY_MS);
      return () => clearTimeout(timer);
    }, [isInView, onBarcodeScanned]);

    return <CameraPreview {...props} />;
  };
}
