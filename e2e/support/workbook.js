const { Workbook } = require('exceljs');

/** Returns each worksheet of an .xlsx file as `{ name, frozenRowCount, widths, rows, numberFormats }`; the first row is the header. */
async function readWorkbook(bytes) {
  const workbook = await new Workbook().xlsx.load(bytes);
  return workbook.worksheets.map((worksheet) => {
    const cellRows = worksheet
      .getRows(1, worksheet.rowCount)
      .map((row) => worksheet.columns.map((_, index) => row.getCell(index + 1)));
    return {
      name: worksheet.name,
      frozenRowCount: worksheet.views[0].ySplit,
      widths: worksheet.columns.map((column) => column.width),
      rows: cellRows.map((cells) => cells.map((cell) => cell.value)),
      // exceljs reads the built-in default format as undefined.
      numberFormats: cellRows.slice(1).map((cells) => cells.map((cell) => cell.numFmt ?? 'General')),
    };
  });
}

/** Exports the data set with this title from the open Export screen, and returns the shared file's name and sheets. */
async function exportDataSet(phone, title) {
  await phone.page
    .getByRole('radio')
    .filter({ has: phone.page.getByText(title, { exact: true }) })
    .click();
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Export to Excel')]);
  const bytes = Buffer.concat(await (await download.createReadStream()).toArray());
  return { fileName: download.suggestedFilename(), sheets: await readWorkbook(bytes) };
}

module.exports = { exportDataSet, readWorkbook };
