import { strToU8, zipSync } from 'fflate';

type CellValue = string | number;

const XML_NAMESPACE = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${XML_NAMESPACE}/officeDocument/2006/relationships`;
const SPREADSHEET = `${XML_NAMESPACE}/spreadsheetml/2006/main`;

/** Supports columns A to Z, and text without XML markup. */
function formatCell(
  value: CellValue,
  rowNumber: number,
  index: number,
): string {
  const address = `${String.fromCharCode(65 + index)}${rowNumber}`;
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

/** Omits empty rows, as Excel does. */
function formatSheet(rows: CellValue[][]): string {
  const rowElements = rows.map((values, rowIndex) => {
    const cells = values.map((value, index) =>
      formatCell(value, rowIndex + 1, index),
    );
    return cells.length > 0
      ? `<row r="${rowIndex + 1}">${cells.join('')}</row>`
      : '';
  });
  return `<worksheet xmlns="${SPREADSHEET}"><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** A sheet whose rows are null is a chart sheet. */
export function createWorkbook(
  rowsBySheetName: Record<string, CellValue[][] | null>,
  extraFiles: Record<string, Uint8Array> = {},
): Buffer {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    name,
    rows,
    id: index + 1,
  }));
  const sheetElements = sheets.map(
    ({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`,
  );
  const relationshipElements = sheets.map(
    ({ id, rows }) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIPS}/${rows ? 'worksheet' : 'chartsheet'}" Target="worksheets/sheet${id}.xml"/>`,
  );
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8(
        `<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships xmlns="${XML_NAMESPACE}/package/2006/relationships">${relationshipElements.join('')}</Relationships>`,
      ),
      ...Object.fromEntries(
        sheets.map(({ id, rows }) => [
          `xl/worksheets/sheet${id}.xml`,
          strToU8(rows ? formatSheet(rows) : '<chartsheet/>'),
        ]),
      ),
      ...extraFiles,
    }),
  );
}
