import type { FileStorage } from '@/services/device/types';

export type FileContent = Uint8Array<ArrayBuffer>;

interface MemoryFileStorageOptions {
  /** The chunks of each file, by path. */
  files?: Map<string, FileContent[]>;
  getUri: (path: string) => string;
  readUri: (uri: string) => Promise<FileContent>;
  onChange?: (path: string) => Promise<void>;
}

function concatenateChunks(chunks: FileContent[]): FileContent {
  const content = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  return content;
}

export function createMemoryFileStorage({
  files = new Map(),
  getUri,
  readUri,
  onChange,
}: MemoryFileStorageOptions): FileStorage {
  async function setChunks(path: string, chunks: FileContent[]): Promise<void> {
    files.set(path, chunks);
    await onChange?.(path);
  }

  async function deleteFile(path: string): Promise<void> {
    files.delete(path);
    await onChange?.(path);
  }

  function listDescendants(directory: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getUri,
    deleteFile,
    moveFile: async (sourceUri, path) => setChunks(path, [await readUri(sourceUri)]),
    async readFile(path) {
      const chunks = files.get(path);
      if (!chunks) throw new Error(`File ${path} does not exist`);
      return concatenateChunks(chunks);
    },
    writeFile: (path, content) =>
      setChunks(path, [
        typeof content === 'string' ? new TextEncoder().encode(content) : content.slice(),
      ]),
    appendToFile: (path, content) => setChunks(path, [...(files.get(path) ?? []), content.slice()]),
    listFiles: async (directory) =>
      listDescendants(directory).filter((path) => path.lastIndexOf('/') === directory.length),
    async deleteDirectory(directory) {
      await Promise.all(listDescendants(directory).map(deleteFile));
    },
  };
}
