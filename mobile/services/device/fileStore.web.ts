import type { FileStore } from '../appServices';

const CACHE_NAME = 'pending-files';

const objectUrls = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const fileStore: FileStore = {
  async saveFile(fileId, sourceUri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${fileId}`, new Response(await readBlob(sourceUri)));
  },
  async getFileUri(fileId) {
    const response = await caches.match(`/${fileId}`, { cacheName: CACHE_NAME });
    if (!response) return null;
    const uri = objectUrls.get(fileId) ?? URL.createObjectURL(await response.blob());
    objectUrls.set(fileId, uri);
    return uri;
  },
  async deleteFilesExcept(fileIds) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (!fileIds.has(new URL(request.url).pathname.slice(1))) await cache.delete(request);
    }
  },
  createUploadPart: async (uri, name) => new File([await readBlob(uri)], name),
};
