export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// The look of the server's files. Text is indented, so that it does not touch a number in the preceding column.
const ALIGNMENTS_BY_TYPE = {
  number: { horizontal: 'right' },
  date: { horizontal: 'left' },
  text: { horizontal: 'left', indent: 1 },
};
const HEADER_FONT = { name: 'Calibri', size: 11, bold: true };

// exceljs writes a Date's UTC reading, so store time is parsed as UTC.
const toCellValue = (cell, { type }) => (type === 'date' && cell !== null ? new Date(`${cell}Z`) : cell);

function addWorksheet(workbook, { name, columns, rows }) {
  const worksheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  worksheet.columns = columns.map(({ header, type, width, numberFormat }) => ({
    header,
    width,
    style: { numFmt: numberFormat, alignment: ALIGNMENTS_BY_TYPE[type] },
  }));
  worksheet.getRow(1).font = HEADER_FONT;
  worksheet.addRows(rows.map((row) => row.map((cell, index) => toCellValue(cell, columns[index]))));
}

/**
 * Returns the bytes of an .xlsx file with one worksheet for each of sheets.
 * @param {import('../api/types').Schemas['ExportSheet'][]} sheets
 */
export async function writeWorkbook(sheets) {
  // Required here to keep it out of start-up. The default build would replace the global Promise.
  const { Workbook } = require('exceljs/dist/exceljs.bare.min.js');
  const workbook = new Workbook();
  sheets.forEach((sheet) => addWorksheet(workbook, sheet));
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
