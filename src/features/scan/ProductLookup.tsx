import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useId, useState } from 'react';

import { Button } from '@/design-system';
import { UNKNOWN_PRODUCT } from '@/domain/product';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';
import type { ScannedBarcode } from '@/services/device/captureTypes';
import { getErrorCode } from '@/services/ServiceError';

import { normalizeBarcode } from './barcodes';
import { lookUpProduct } from './lookUpProduct';
import { ProductPanel } from './ProductPanel';
import { StatusPanel } from './StatusPanel';

function getFailureMessage(error: unknown): string {
  switch (getErrorCode(error)) {
    case 'unreachable':
      return 'Check your connection, or enter the figures from the label.';
    case 'rate_limited':
      return 'That was a lot of scans at once. Wait a minute, then try again.';
    default:
      return 'Open Food Facts is not answering. Try again, or enter the figures from the label.';
  }
}

interface ProductLookupProps {
  scannedBarcode: ScannedBarcode;
  onCancel: () => void;
  onEditedChange: (isEdited: boolean) => void;
}

export function ProductLookup({
  scannedBarcode,
  onCancel,
  onEditedChange,
}: ProductLookupProps): ReactNode {
  const { mealId } = useLocalSearchParams<{ mealId?: string }>();
  const { products } = useServices();
  const { database } = useDiary();
  const [isEnteringFigures, setIsEnteringFigures] = useState(false);
  const barcode = normalizeBarcode(scannedBarcode.digits);
  const lookup = useQuery({
    queryKey: ['product', barcode, useId()],
    queryFn: ({ signal }) => lookUpProduct(scannedBarcode, { database, products, signal }),
    // A diary write cancels a pending lookup and must restart it, but must not repeat a settled one.
    staleTime: ({ state }) => (state.status === 'pending' ? 0 : 'static'),
    throwOnError: false,
  });

  // Manual starts a new meal, so a product for an open meal is entered here instead.
  const manualButton = {
    label: 'Enter manually',
    onPress: () =>
      mealId === undefined
        ? router.replace({ pathname: '/manual', params: { barcode } })
        : setIsEnteringFigures(true),
  };

  if (lookup.data || isEnteringFigures) {
    const product = lookup.data ?? { ...UNKNOWN_PRODUCT, barcode, source: 'user' };
    return <ProductPanel product={product} mealId={mealId} onEditedChange={onEditedChange} />;
  }
  if (lookup.isPending) {
    return (
      <StatusPanel icon="spinner" title="Looking up the product" message={`Barcode ${barcode}`}>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </StatusPanel>
    );
  }
  if (lookup.isError) {
    return (
      <StatusPanel
        icon="cloud-off-outline"
        title="Could not look it up"
        message={getFailureMessage(lookup.error)}
      >
        <Button label="Retry" onPress={lookup.refetch} />
        <Button variant="text" {...manualButton} />
      </StatusPanel>
    );
  }
  return (
    <StatusPanel
      icon="help"
      title="Product not found"
      message={`Enter the label’s figures for ${barcode} once, and Farro will remember them.`}
    >
      <Button {...manualButton} />
    </StatusPanel>
  );
}
