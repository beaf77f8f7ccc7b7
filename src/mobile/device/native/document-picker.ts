import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type {
  CsvDocument,
  DocumentPicker,
  DocumentPickerResult,
  SaveStatus,
} from '../document-picker';
import type { FileStore } from '../file-store';

/** Not the provider's display name, which can be missing or contain a slash. */
const COPY_NAME = 'spreadsheet';
const BINARY_MIME_TYPE = 'application/octet-stream';

/** Android's providers report a CSV file under any of these media types. */
function listSpreadsheetTypes(): string[] {
  return Platform.OS === 'android'
    ? [types.xlsx, types.xls, 'text/*', 'application/csv', BINARY_MIME_TYPE]
    : [types.xlsx, 'public.text'];
}

/** The library reports a cancelled dialog as a rejection. */
function getErrorStatus(error: unknown): 'cancelled' | 'failed' {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
    ? 'cancelled'
    : 'failed';
}

async function pickSpreadsheet(): Promise<DocumentPickerResult> {
  const [{ uri, name, size }] = await pick({ type: listSpreadsheetTypes() });
  // Access to `uri` is temporary on both platforms.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return { status: 'failed' };
  }
  return {
    status: 'picked',
    document: {
      name: name ?? COPY_NAME,
      byteCount: size,
      uploadPart: {
        uri: copy.localUri,
        name: COPY_NAME,
        type: BINARY_MIME_TYPE,
      },
    },
  };
}

async function saveCsv(
  cacheFiles: FileStore,
  { name, bytes }: CsvDocument,
): Promise<SaveStatus> {
  // iOS ignores `fileName` and proposes the name of the source file.
  const path = `exports/${name}`;
  try {
    await cacheFiles.writeFile(path, bytes);
    const uri = await cacheFiles.findFileUri(path);
    if (uri === null) {
      return 'failed';
    }
    const [{ error }] = await saveDocuments({
      sourceUris: [uri],
      fileName: name,
      mimeType: 'text/csv',
      copy: true,
    });
    // Android reports some write failures in the result, not as a rejection.
    return error ? 'failed' : 'saved';
  } finally {
    // The system clears the cache eventually, so a failed deletion is harmless.
    await cacheFiles.deletePath(path).catch(() => undefined);
  }
}

export function createDocumentPicker(cacheFiles: FileStore): DocumentPicker {
  return {
    pickSpreadsheet: () =>
      pickSpreadsheet().catch((error: unknown) => ({
        status: getErrorStatus(error),
      })),
    saveCsv: document => saveCsv(cacheFiles, document).catch(getErrorStatus),
  };
}
