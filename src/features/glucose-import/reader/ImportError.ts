const messagesByCode = {
  tooLarge: 'This file is larger than 50 MB. Export a shorter period and try again.',
  zip: 'This is a ZIP archive. Unzip it in your Files app, then choose the CSV file with your readings.',
  workbook:
    'This is a spreadsheet workbook, such as XLSX. Open it, save the sheet with your readings as “CSV UTF-8”, then choose that file.',
  pdf: 'This is a PDF report. Export your readings as CSV instead.',
  markup: 'This is a JSON, XML or web page file. Export your readings as CSV instead.',
  notUtf8:
    'This file is not UTF-8 text. If it opens in a spreadsheet app, save it there as “CSV UTF-8” and choose it again.',
  unreadable: 'This file could not be opened. Save it to your phone, then choose it again.',
  empty: 'This file is empty or has only column names. Export it again.',
  noTable:
    'This file has no table with a date, a time and a glucose value in each row. Columns must be separated by commas, semicolons or tabs.',
  longRow: 'A row in this file is far too long to be a reading. Export the file again.',
  brokenQuotes:
    'Many rows have a quotation mark that is never closed. Export the file again without editing it.',
  convertedDates:
    'A spreadsheet has rewritten some of the dates, and may have swapped their day and month. Export the file again without editing it.',
  splitDecimal:
    'A comma in this file could separate columns or decimals. Save it with semicolons, or give every glucose value a decimal point.',
};

export type ImportErrorCode = keyof typeof messagesByCode;

/** A refusal of the whole file. `message` is shown to the user. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    exampleText?: string,
  ) {
    super(messagesByCode[code] + (exampleText ? ` See “${exampleText}”.` : ''));
    this.name = 'ImportError';
  }
}
