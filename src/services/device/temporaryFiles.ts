import type { FileStorage } from './types';

/** The cache directories in which Expo modules put their output, on iOS or Android. */
const MODULE_DIRECTORIES = [
  'Audio',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** Deletes the photos, recordings and documents that a killed process left outside any account. */
export async function deleteTemporaryFiles(cacheFiles: FileStorage): Promise<void> {
  await Promise.allSettled(
    MODULE_DIRECTORIES.map((directory) => cacheFiles.deleteDirectory(directory)),
  );
}
