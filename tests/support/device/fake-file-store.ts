import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileStore } from '../../../src/mobile/device/file-store';

export interface FakeFileStore extends FileStore {
  /** The relative path of every file. */
  listFiles: () => string[];
}

/** Uses synchronous I/O, which `FakeNetwork.waitUntilIdle` relies on. */
export function createFakeFileStore(rootDirectory: string): FakeFileStore {
  mkdirSync(rootDirectory, { recursive: true });
  const resolvePath = (path: string): string => join(rootDirectory, path);

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    mkdirSync(dirname(resolvePath(path)), { recursive: true });
    writeFileSync(resolvePath(path), bytes);
  }

  return {
    writeFile,
    async importFile(sourceUri, path) {
      const bytes = readFileSync(fileURLToPath(sourceUri));
      await writeFile(path, bytes);
      return bytes.length;
    },
    findFileUri: async path =>
      existsSync(resolvePath(path))
        ? pathToFileURL(resolvePath(path)).href
        : null,
    createUploadPart: async path =>
      new Blob([readFileSync(resolvePath(path))], { type: 'image/jpeg' }),
    deletePath: async path =>
      rmSync(resolvePath(path), { recursive: true, force: true }),
    listFiles: () =>
      readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' }).filter(
        path => statSync(resolvePath(path)).isFile(),
      ),
  };
}
