import type { Response } from 'express';
import type { CsvFile } from '../export/csv';

export function sendCsvFile(response: Response, file: CsvFile): void {
  response.attachment(file.name).send(file.content);
}
