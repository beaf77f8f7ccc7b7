/** The value that `FormData.append` takes for a file on the current platform. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * JPEG files under one root directory. Every `path` is relative to that root,
 * because the absolute path of an iOS app's container changes on update.
 * Writes create the parent directories.
 */
export interface FileStore {
  /** Copies the file at `sourceUri` to `path` and returns its size in bytes. */
  importFile: (sourceUri: string, path: string) => Promise<number>;
  /** A failed write leaves no partial file at `path`. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Returns a URI that `Image` can display, or null when the file does not exist. */
  findFileUri: (path: string) => Promise<string | null>;
  createUploadPart: (path: string) => Promise<UploadPart>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath: (path: string) => Promise<void>;
}
