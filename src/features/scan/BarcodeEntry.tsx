import { type ReactNode, useState } from 'react';

import { Button, TextField } from '@/design-system';
import { getFieldError } from '@/domain/fieldSchemas';
import { CameraPanel } from '@/features/camera/CameraPanel';
import type { ScannedBarcode } from '@/services/device/captureTypes';

import { barcodeFieldSchema } from './barcodes';

interface BarcodeEntryProps {
  onSubmit: (barcode: ScannedBarcode) => void;
}

export function BarcodeEntry({ onSubmit }: BarcodeEntryProps): ReactNode {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitForm(): void {
    setIsSubmitted(true);
    const { data } = barcodeFieldSchema.safeParse(text);
    if (data) onSubmit(data);
  }

  return (
    <CameraPanel footer={<Button label="Look up" onPress={submitForm} />}>
      <TextField
        label="Barcode digits"
        hint="They are printed under the bars."
        variant="bodyLarge"
        inputMode="numeric"
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        error={isSubmitted ? getFieldError(barcodeFieldSchema, text) : undefined}
      />
    </CameraPanel>
  );
}
