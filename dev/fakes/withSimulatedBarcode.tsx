import { type ComponentType, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import type { CameraPreviewProps } from '@/services/device/captureTypes';

import { SCENARIO_OPTIONS, type Scenarios, type ScenarioStore } from './scenarios';

const REAL_PRODUCT_BARCODE = '3017620422003';
const SCAN_DELAY_MS = 600;

/** Each fake product has its own in-store code, so that it is never cached as another product. */
function selectBarcodeInView({ barcode, products }: Scenarios): string | null {
  if (barcode === 'real') return null;
  if (products === 'real') return REAL_PRODUCT_BARCODE;
  return `200000000000${SCENARIO_OPTIONS.products.indexOf(products)}`;
}

/** Wraps `CameraPreview` so that it reports a barcode while the `barcode` scenario is "in view". */
export function withSimulatedBarcode(
  CameraPreview: ComponentType<CameraPreviewProps>,
  scenarios: ScenarioStore,
): ComponentType<CameraPreviewProps> {
  return function SimulatedBarcodeCamera(props): ReactNode {
    const digits = useStore(scenarios, selectBarcodeInView);
    const { onBarcodeScanned } = props;

    useEffect(() => {
      if (digits === null) return;
      const timer = setTimeout(() => onBarcodeScanned?.({ digits, isUpcE: false }), SCAN_DELAY_MS);
      return () => clearTimeout(timer);
    }, [digits, onBarcodeScanned]);

    return <CameraPreview {...props} />;
  };
}
