import type { PhotoSize } from '@standfast/domain';

export interface PhotoStore {
  /** Where uploads in progress are written. */
  uploadDirectory: string;
  /** Moves a file out of `uploadDirectory`. It survives a power failure once this resolves. */
  savePhoto: (storageKey: string, uploadPath: string) => Promise<void>;
  /** A thumbnail has the image format of its photo. */
  readPhoto: (storageKey: string, size: PhotoSize) => Promise<Buffer>;
  /** Does nothing when `storageKey` does not exist. */
  deletePhoto: (storageKey: string) => Promise<void>;
  /** Does nothing when `savePhoto` has already moved the file. */
  deleteUpload: (uploadPath: string) => Promise<void>;
}
