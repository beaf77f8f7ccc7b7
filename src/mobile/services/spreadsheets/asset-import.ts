import {
  importLayoutSchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
  type ImportLayout,
  type ImportOptions,
  type ImportResult,
} from '@standfast/domain';
import type { PickedDocument, SaveStatus } from '../../device/document-picker';
import type { SessionResources } from '../session/session-resources';
import type { UserSession } from '../session/user-session';

const UPLOAD_REQUEST = {
  method: 'POST',
  headers: { 'Content-Type': 'multipart/form-data' },
  timeout: 10 * 60 * 1000,
};

/** A file that is refused before its upload. */
export class ImportFileError extends Error {
  override name = 'ImportFileError';

  constructor(readonly code: 'file_too_large' | 'file_unreadable') {
    super(`The picked file was refused with ${code}`);
  }
}

export interface ImportFile {
  document: PickedDocument;
  layout: ImportLayout;
}

export interface ImportInput {
  document: PickedDocument;
  options: ImportOptions;
  /** `fraction` is from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

function createForm(
  document: PickedDocument,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  form.append('file', document.uploadPart);
  return form;
}

/** Returns null when the user cancels the dialog. */
export async function openImportFile({
  device,
  apiClient,
}: SessionResources): Promise<ImportFile | null> {
  const result = await device.documentPicker.pickSpreadsheet();
  if (result.status === 'cancelled') {
    return null;
  }
  if (result.status === 'failed') {
    throw new ImportFileError('file_unreadable');
  }
  const { document } = result;
  if ((document.byteCount ?? 0) > MAX_IMPORT_BYTES) {
    throw new ImportFileError('file_too_large');
  }
  const layout = await apiClient.requestJson(
    {
      ...UPLOAD_REQUEST,
      url: '/assets/import/layout',
      data: createForm(document),
    },
    importLayoutSchema,
  );
  return { document, layout };
}

function postImport(
  { apiClient }: SessionResources,
  { document, options, onUploadProgress }: ImportInput,
  params: { dryRun: boolean },
): Promise<ImportResult> {
  return apiClient.requestJson(
    {
      ...UPLOAD_REQUEST,
      url: '/assets/import',
      params,
      data: createForm(document, {
        ...options,
        columnMapping: JSON.stringify(options.columnMapping),
      }),
      onUploadProgress: ({ progress = 0 }) => onUploadProgress?.(progress),
    },
    importResultSchema,
  );
}

export function previewImport(
  session: SessionResources,
  input: ImportInput,
): Promise<ImportResult> {
  return postImport(session, input, { dryRun: true });
}

export async function commitImport(
  session: UserSession,
  input: ImportInput,
): Promise<ImportResult> {
  try {
    return await postImport(session, input, { dryRun: false });
  } finally {
    // An import that fails may still have committed some batches.
    void session.syncEngine.requestSync();
  }
}

export async function saveImportTemplate({
  apiClient,
  device,
}: SessionResources): Promise<SaveStatus> {
  return device.documentPicker.saveCsv(
    await apiClient.downloadCsv({ url: '/assets/import/template.csv' }),
  );
}
