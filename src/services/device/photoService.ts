import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoService } from './captureTypes';

const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 0.7;

export const photoService: PhotoService = {
  async pickPhoto() {
    // The system picker needs no permission on either platform.
    const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return result.assets?.[0]?.uri ?? null;
  },

  async downscalePhoto(uri) {
    const context = ImageManipulator.manipulate(uri, {
      maxWidth: MAX_SIDE_PX,
      maxHeight: MAX_SIDE_PX,
    });
    const image = await context.renderAsync().finally(() => context.release());
    // Only the upright pixels are encoded, so the EXIF data and its location are left behind.
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return result.uri;
  },
};
