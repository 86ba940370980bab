import { File } from 'expo-file-system';

import { appendFormFile } from './appendFormFile';
import { CameraPreview } from './CameraPreview';
import type { CaptureServices } from './captureTypes';
import { permissionService } from './permissionService';
import { photoService } from './photoService';
import { RecorderProvider } from './RecorderProvider';

export const captureServices: CaptureServices = {
  permissions: permissionService,
  CameraPreview,
  photos: photoService,
  RecorderProvider,
  appendFormFile,
  deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
