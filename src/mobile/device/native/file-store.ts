import {
  copyFile,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../file-store';

const FILE_URI_PREFIX = 'file://';

function convertPathToUri(absolutePath: string): string {
  return (
    FILE_URI_PREFIX + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

/** react-native-fs reads `content:` URIs, but does not percent-decode `file:` URIs. */
function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_URI_PREFIX)
    ? decodeURIComponent(uri.slice(FILE_URI_PREFIX.length))
    : uri;
}

async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

export function deleteFileAtUri(uri: string): Promise<void> {
  return deleteIfExists(convertUriToPath(uri));
}

/** Calls `writeContent` with a temporary path, then renames that file to `absolutePath`. */
async function writeThroughTemporaryFile(
  absolutePath: string,
  writeContent: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${absolutePath}.${createUuid()}.tmp`;
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  try {
    await writeContent(temporaryPath);
    // On iOS, moveFile rejects if the destination exists.
    await deleteIfExists(absolutePath);
    await moveFile(temporaryPath, absolutePath);
  } catch (error) {
    await deleteIfExists(temporaryPath);
    throw error;
  }
}

export function createFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string): string => `${rootDirectory}/${path}`;

  return {
    async importFile(sourceUri, path) {
      await writeThroughTemporaryFile(resolvePath(path), temporaryPath =>
        copyFile(convertUriToPath(sourceUri), temporaryPath),
      );
      const { size } = await stat(resolvePath(path));
      return size;
    },

    writeFile: (path, bytes) =>
      writeThroughTemporaryFile(resolvePath(path), temporaryPath =>
        writeFile(temporaryPath, fromByteArray(bytes), 'base64'),
      ),

    async findFileUri(path) {
      const absolutePath = resolvePath(path);
      return (await exists(absolutePath))
        ? convertPathToUri(absolutePath)
        : null;
    },

    createUploadPart: path =>
      Promise.resolve({
        uri: convertPathToUri(resolvePath(path)),
        name: path.slice(path.lastIndexOf('/') + 1),
        type: 'image/jpeg',
      }),

    deletePath: path => deleteIfExists(resolvePath(path)),
  };
}
