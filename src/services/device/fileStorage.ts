import { Directory, File } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStorage } from './types';

export function createFileStorage(rootDirectory: Directory): FileStorage {
  function prepareFile(path: string): File {
    const file = new File(rootDirectory, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  function deleteIfExists(entry: File | Directory): void {
    if (entry.exists) entry.delete();
  }

  return {
    getUri: (path) => new File(rootDirectory, path).uri,
    moveFile: async (sourceUri, path) =>
      new File(sourceUri).move(prepareFile(path), { overwrite: true }),
    readFile: (path) => new File(rootDirectory, path).bytes(),
    writeFile: async (path, content) => prepareFile(path).write(content),
    appendToFile: async (path, content) => prepareFile(path).write(content, { append: true }),
    async listFiles(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      // Directory.list is synchronous, which would block the launch on thousands of photos.
      const names = directory.exists ? await readDirectoryAsync(directory.uri) : [];
      return names.map((name) => `${directoryPath}/${name}`);
    },
    deleteFile: async (path) => deleteIfExists(new File(rootDirectory, path)),
    deleteDirectory: async (path) => deleteIfExists(new Directory(rootDirectory, path)),
  };
}
