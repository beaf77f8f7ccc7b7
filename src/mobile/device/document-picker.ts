import type { UploadPart } from './file-store';

/** A copy of the user's file, which can be uploaded more than once. */
export interface PickedDocument {
  name: string;
  /** Null when the file's provider does not report a size. */
  byteCount: number | null;
  uploadPart: UploadPart;
}

export type DocumentPickerResult =
  | { status: 'picked'; document: PickedDocument }
  | { status: 'cancelled' }
  | { status: 'failed' };

export interface CsvDocument {
  name: string;
  bytes: Uint8Array;
}

export type SaveStatus = 'saved' | 'cancelled' | 'failed';

/** The system's file dialogs. They need no permission. Neither method rejects. */
export interface DocumentPicker {
  pickSpreadsheet: () => Promise<DocumentPickerResult>;
  saveCsv: (document: CsvDocument) => Promise<SaveStatus>;
}
