import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createThumbnail } from './image';
import type { PhotoStore } from './photo-store';

const STALE_UPLOAD_AGE_MS = 60 * 60 * 1000;

function ignoreMissingFile(error: unknown): undefined {
  if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
    return undefined;
  }
  throw error;
}

function deleteFile(filePath: string): Promise<void> {
  return fs.rm(filePath, { force: true });
}

async function flushToDisk(fileOrDirectoryPath: string): Promise<void> {
  const handle = await fs.open(fileOrDirectoryPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** After a crash, `targetPath` is either absent or complete. */
async function moveFileDurably(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  await flushToDisk(sourcePath);
  await fs.rename(sourcePath, targetPath);
  await flushToDisk(path.dirname(targetPath));
}

/** Deletes what a killed process left behind. A recent file can belong to a running process. */
async function deleteStaleUploads(uploadDirectory: string): Promise<void> {
  for (const fileName of await fs.readdir(uploadDirectory)) {
    const uploadPath = path.join(uploadDirectory, fileName);
    const stats = await fs.stat(uploadPath).catch(ignoreMissingFile);
    if (stats && Date.now() - stats.mtimeMs > STALE_UPLOAD_AGE_MS) {
      await deleteFile(uploadPath);
    }
  }
}

export async function createDiskPhotoStore(
  photoDirectory: string,
): Promise<PhotoStore> {
  async function createSubdirectory(name: string): Promise<string> {
    const directory = path.join(photoDirectory, name);
    await fs.mkdir(directory, { recursive: true });
    return directory;
  }

  const originalDirectory = await createSubdirectory('originals');
  const thumbnailDirectory = await createSubdirectory('thumbnails');
  const uploadDirectory = await createSubdirectory('uploads');
  await flushToDisk(photoDirectory);
  await deleteStaleUploads(uploadDirectory);

  function getOriginalPath(storageKey: string): string {
    return path.join(originalDirectory, storageKey);
  }

  async function writeFileDurably(
    targetPath: string,
    content: Buffer,
  ): Promise<void> {
    const temporaryPath = path.join(uploadDirectory, randomUUID());
    try {
      await fs.writeFile(temporaryPath, content);
      await moveFileDurably(temporaryPath, targetPath);
    } finally {
      await deleteFile(temporaryPath);
    }
  }

  async function readThumbnail(storageKey: string): Promise<Buffer> {
    const thumbnailPath = path.join(thumbnailDirectory, storageKey);
    const cached = await fs.readFile(thumbnailPath).catch(ignoreMissingFile);
    if (cached) {
      return cached;
    }

    const thumbnail = await createThumbnail(getOriginalPath(storageKey));
    // On a full disk, the thumbnail is served without being cached.
    await Promise.allSettled([writeFileDurably(thumbnailPath, thumbnail)]);
    return thumbnail;
  }

  return {
    uploadDirectory,
    savePhoto: (storageKey, uploadPath) =>
      moveFileDurably(uploadPath, getOriginalPath(storageKey)),
    readPhoto: (storageKey, size) =>
      size === 'thumbnail'
        ? readThumbnail(storageKey)
        : fs.readFile(getOriginalPath(storageKey)),
    deletePhoto: storageKey => deleteFile(getOriginalPath(storageKey)),
    deleteUpload: deleteFile,
  };
}
