import type {
  CsvDocument,
  DocumentPicker,
  DocumentPickerResult,
  SaveStatus,
} from '../../../src/mobile/device/document-picker';

export class FakeDocumentPicker implements DocumentPicker {
  private pickResult: DocumentPickerResult = { status: 'cancelled' };
  saveStatus: SaveStatus = 'saved';
  readonly savedDocuments: CsvDocument[] = [];

  pickSpreadsheet = async (): Promise<DocumentPickerResult> => this.pickResult;

  saveCsv = async (document: CsvDocument): Promise<SaveStatus> => {
    if (this.saveStatus === 'saved') {
      this.savedDocuments.push(document);
    }
    return this.saveStatus;
  };

  setPickedFile(name: string, content: string): void {
    this.pickResult = {
      status: 'picked',
      document: {
        name,
        byteCount: Buffer.byteLength(content),
        uploadPart: new Blob([content]),
      },
    };
  }
}
