import type { DocumentPicker } from '../../../src/mobile/device/document-picker';
import { selectFiles } from './select-files';

/** Picks through the browser's file dialog, and saves as a download. */
export function createDocumentPicker(): DocumentPicker {
  return {
    async pickSpreadsheet() {
      const [file] = await selectFiles('.csv,.tsv,.txt,.xlsx', 1);
      if (!file) {
        return { status: 'cancelled' };
      }
      // A copy, as on a phone: later changes to the file do not affect it.
      const uploadPart = new Blob([await file.arrayBuffer()]);
      return {
        status: 'picked',
        document: { name: file.name, byteCount: file.size, uploadPart },
      };
    },
    saveCsv({ name, bytes }) {
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(
        new Blob([bytes.slice()], { type: 'text/csv' }),
      );
      link.click();
      URL.revokeObjectURL(link.href);
      return Promise.resolve('saved');
    },
  };
}
