import type { ReactNode } from 'react';
import { CameraPreview } from '@/services/device/CameraPreview';
import type { CameraPreviewProps, CaptureServices } from '@/services/device/captureTypes';
import { permissionService } from '@/services/device/permissionService';
import { photoService } from '@/services/device/photoService';
import { RecorderProvider } from '@/services/device/RecorderProvider';

import { showFakeDialog } from '../fakes/DialogHost';

/** The preview decodes no barcodes. The dev panel's `barcode` scenario simulates a scan. */
function BrowserCameraPreview(props: CameraPreviewProps): ReactNode {
  return <CameraPreview {...props} onBarcodeScanned={undefined} />;
}

export const browserCaptureServices: CaptureServices = {
  permissions: {
    ...permissionService,
    openSettings: () => showFakeDialog('Settings', 'Allow access in the browser’s site settings.'),
  },
  CameraPreview: BrowserCameraPreview,
  photos: photoService,
  RecorderProvider,
  async appendFormFile(form, fieldName, { uri, name }) {
    const response = await fetch(uri);
    form.append(fieldName, await response.blob(), name);
  },
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
