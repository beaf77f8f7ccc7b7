import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../../../src/mobile/device/file-store';

export const JPEG_MIME_TYPE = 'image/jpeg';

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

/** Stores each file as a Blob in the IndexedDB database `databaseName`, keyed by path. */
export function createFileStore(databaseName: string): FileStore {
  const store = createStore(databaseName, 'files');
  const objectUrlsByPath = new Map<string, string>();

  function revokeObjectUrl(path: string): void {
    const objectUrl = objectUrlsByPath.get(path);
    if (objectUrl !== undefined) {
      URL.revokeObjectURL(objectUrl);
      objectUrlsByPath.delete(path);
    }
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store);
    revokeObjectUrl(path);
  }

  return {
    async importFile(sourceUri, path) {
      const blob = await readBlob(sourceUri);
      await writeBlob(path, blob);
      return blob.size;
    },
    writeFile: (path, bytes) =>
      writeBlob(path, new Blob([bytes.slice()], { type: JPEG_MIME_TYPE })),
    async findFileUri(path) {
      const blob = await get<Blob>(path, store);
      if (blob === undefined) {
        return null;
      }
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
    async createUploadPart(path) {
      const blob = await get<Blob>(path, store);
      if (blob === undefined) {
        throw new Error(`No file at path ${path} in ${databaseName}`);
      }
      return blob;
    },
    async deletePath(path) {
      const storedPaths = await keys<string>(store);
      const matchingPaths = storedPaths.filter(
        storedPath => storedPath === path || storedPath.startsWith(`${path}/`),
      );
      await delMany(matchingPaths, store);
      matchingPaths.forEach(revokeObjectUrl);
    },
  };
}
