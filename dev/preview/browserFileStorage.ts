import type { FileStorage } from '@/services/device/types';

import { createMemoryFileStorage, type FileContent } from '../fakes/memoryFileStorage';

async function readResponse(response: Response): Promise<FileContent> {
  return new Uint8Array(await response.arrayBuffer());
}

/** Keeps files in memory behind blob URLs. With a `cache`, they also survive a page reload. */
export async function createBrowserFileStorage(cache?: Cache): Promise<FileStorage> {
  const files = new Map<string, FileContent[]>();
  const urisByPath = new Map<string, string>();

  for (const request of (await cache?.keys()) ?? []) {
    const response = await cache?.match(request);
    if (response) files.set(new URL(request.url).pathname.slice(1), [await readResponse(response)]);
  }

  return createMemoryFileStorage({
    files,
    readUri: async (uri) => readResponse(await fetch(uri)),
    getUri(path) {
      // The fragment carries the file name for downloads.
      const uri =
        urisByPath.get(path) ??
        `${URL.createObjectURL(new Blob(files.get(path)))}#${path.split('/').pop()}`;
      urisByPath.set(path, uri);
      return uri;
    },
    async onChange(path) {
      urisByPath.delete(path);
      if (files.has(path)) await cache?.put(`/${path}`, new Response(new Blob(files.get(path))));
      else await cache?.delete(`/${path}`);
    },
  });
}
