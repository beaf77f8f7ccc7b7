import { writeFile } from '@dr.pogodin/react-native-fs';
import fs from 'node:fs';
import os from 'node:os';
import type { FileStore } from '../file-store';
import { createFileStore } from './file-store';

// Follows the library's iOS implementation, in which a copy or move never overwrites.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { constants, existsSync, promises } = require('node:fs');
  const copyFile = (source, destination) =>
    promises.copyFile(source, destination, constants.COPYFILE_EXCL);
  return {
    copyFile,
    exists: async path => existsSync(path),
    mkdir: path => promises.mkdir(path, { recursive: true }),
    moveFile: (source, destination) =>
      copyFile(source, destination).then(() => promises.rm(source)),
    stat: promises.stat,
    unlink: path => promises.rm(path, { recursive: true }),
    writeFile: jest.fn(promises.writeFile),
  };
});

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0x00, 0xff, 0xd9);

let rootDirectory: string;
let fileStore: FileStore;

function readBytes(path: string): Uint8Array {
  return new Uint8Array(fs.readFileSync(`${rootDirectory}/${path}`));
}

function failNextWrite(): void {
  jest.mocked(writeFile).mockImplementationOnce(async path => {
    fs.writeFileSync(path, 'partial');
    throw new Error('ENOSPC');
  });
}

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(`${os.tmpdir()}/file-store-`);
  fileStore = createFileStore(rootDirectory);
});

afterEach(() => {
  fs.rmSync(rootDirectory, { recursive: true });
});

describe('writeFile', () => {
  it('creates the parent directories', async () => {
    await fileStore.writeFile('user/photos/a.jpg', JPEG_BYTES);

    expect(readBytes('user/photos/a.jpg')).toEqual(JPEG_BYTES);
  });

  it('replaces an existing file', async () => {
    await fileStore.writeFile('a.jpg', Uint8Array.of(1));

    await fileStore.writeFile('a.jpg', JPEG_BYTES);

    expect(readBytes('a.jpg')).toEqual(JPEG_BYTES);
  });

  it('leaves no file after a failed write', async () => {
    failNextWrite();

    await expect(fileStore.writeFile('a.jpg', JPEG_BYTES)).rejects.toThrow(
      'ENOSPC',
    );
    expect(fs.readdirSync(rootDirectory)).toEqual([]);
  });

  it('keeps the existing file after a failed write', async () => {
    await fileStore.writeFile('a.jpg', JPEG_BYTES);
    failNextWrite();

    await expect(
      fileStore.writeFile('a.jpg', Uint8Array.of(1)),
    ).rejects.toThrow('ENOSPC');
    expect(readBytes('a.jpg')).toEqual(JPEG_BYTES);
  });
});

describe('importFile', () => {
  it('copies a percent-encoded file URI and returns the size', async () => {
    fs.writeFileSync(`${rootDirectory}/roof 1.jpg`, JPEG_BYTES);

    const byteCount = await fileStore.importFile(
      `file://${rootDirectory}/roof%201.jpg`,
      'photos/a.jpg',
    );

    expect(byteCount).toBe(5);
    expect(readBytes('photos/a.jpg')).toEqual(JPEG_BYTES);
  });

  it('rejects when the source is missing', async () => {
    await expect(
      fileStore.importFile(`file://${rootDirectory}/missing.jpg`, 'a.jpg'),
    ).rejects.toThrow('ENOENT');
  });
});

describe('findFileUri', () => {
  it('percent-encodes the path', async () => {
    await fileStore.writeFile('photos/roof #1.jpg', JPEG_BYTES);

    expect(await fileStore.findFileUri('photos/roof #1.jpg')).toBe(
      `file://${rootDirectory}/photos/roof%20%231.jpg`,
    );
  });

  it('returns null for a missing file', async () => {
    expect(await fileStore.findFileUri('missing.jpg')).toBeNull();
  });
});

describe('createUploadPart', () => {
  it('returns the URI, name and media type', async () => {
    await fileStore.writeFile('photos/a.jpg', JPEG_BYTES);

    expect(await fileStore.createUploadPart('photos/a.jpg')).toEqual({
      uri: `file://${rootDirectory}/photos/a.jpg`,
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });
});

describe('deletePath', () => {
  it('deletes a directory with its contents', async () => {
    await fileStore.writeFile('user/photos/a.jpg', JPEG_BYTES);

    await fileStore.deletePath('user');

    expect(fs.readdirSync(rootDirectory)).toEqual([]);
  });

  it('resolves for a missing path', async () => {
    await expect(fileStore.deletePath('missing')).resolves.toBeUndefined();
  });
});
