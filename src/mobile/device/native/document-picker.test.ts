import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createDocumentPicker } from './document-picker';

// The real error codes and type names, without the native module that the package loads on import.
jest.mock('@react-native-documents/picker', () => {
  jest
    .spyOn(require('react-native').TurboModuleRegistry, 'getEnforcing')
    .mockReturnValueOnce({});
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    saveDocuments: jest.fn(),
  };
});

/** On iOS, a rejection is a plain object. */
const REJECTIONS = [
  {
    error: Object.assign(new Error(), { code: 'OPERATION_CANCELED' }),
    status: 'cancelled',
  },
  { error: { code: 'OPERATION_CANCELED' }, status: 'cancelled' },
  { error: { code: 'UNABLE_TO_OPEN_FILE_TYPE' }, status: 'failed' },
  { error: new Error('No activity'), status: 'failed' },
];
const DOCUMENT = { name: 'assets.csv', bytes: new Uint8Array([65]) };

const cacheFiles = {
  writeFile: jest.fn(),
  findFileUri: jest.fn(),
  deletePath: jest.fn(),
};
const { pickSpreadsheet, saveCsv } = createDocumentPicker(cacheFiles);

beforeEach(() => {
  jest.clearAllMocks();
  cacheFiles.writeFile.mockResolvedValue(undefined);
  cacheFiles.findFileUri.mockImplementation(
    async path => `file:///caches/${path}`,
  );
  cacheFiles.deletePath.mockResolvedValue(undefined);
  jest
    .mocked(pick)
    .mockResolvedValue([
      { uri: 'content://drive/7', name: 'Schools 24/25.csv', size: 120 },
    ]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', localUri: 'file:///caches/1/spreadsheet' },
    ]);
  jest.mocked(saveDocuments).mockResolvedValue([{ error: null }]);
});

describe('pickSpreadsheet', () => {
  it('returns a local copy under the name of the picked file', async () => {
    expect(await pickSpreadsheet()).toMatchObject({
      status: 'picked',
      document: {
        name: 'Schools 24/25.csv',
        byteCount: 120,
        uploadPart: { uri: 'file:///caches/1/spreadsheet' },
      },
    });
  });

  it.each([
    ['android', 'text/*'],
    ['ios', 'public.text'],
  ])('on %s, offers files of type %s', async (platform, expectedType) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await pickSpreadsheet();

    expect(pick).toHaveBeenCalledWith({
      type: expect.arrayContaining([expectedType]),
    });
  });

  it.each(REJECTIONS)(
    'returns $status for $error',
    async ({ error, status }) => {
      jest.mocked(pick).mockRejectedValue(error);

      expect(await pickSpreadsheet()).toEqual({ status });
    },
  );

  it('returns failed when the copy fails', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', copyError: 'No input stream' }]);

    expect(await pickSpreadsheet()).toEqual({ status: 'failed' });
  });
});

describe('saveCsv', () => {
  it("offers a cache file that has the document's name", async () => {
    expect(await saveCsv(DOCUMENT)).toBe('saved');

    expect(cacheFiles.writeFile).toHaveBeenCalledWith(
      'exports/assets.csv',
      DOCUMENT.bytes,
    );
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///caches/exports/assets.csv'],
      fileName: 'assets.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  it.each(REJECTIONS)(
    'returns $status for $error',
    async ({ error, status }) => {
      jest.mocked(saveDocuments).mockRejectedValue(error);

      expect(await saveCsv(DOCUMENT)).toBe(status);
    },
  );

  it('returns failed for an error in the result', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ error: 'No output stream' }]);

    expect(await saveCsv(DOCUMENT)).toBe('failed');
  });

  it('returns failed when the cache file cannot be written', async () => {
    cacheFiles.writeFile.mockRejectedValue(new Error('ENOSPC'));

    expect(await saveCsv(DOCUMENT)).toBe('failed');
  });

  it('deletes the cache file after a cancellation', async () => {
    jest
      .mocked(saveDocuments)
      .mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await saveCsv(DOCUMENT);

    expect(cacheFiles.deletePath).toHaveBeenCalledWith('exports/assets.csv');
  });
});
