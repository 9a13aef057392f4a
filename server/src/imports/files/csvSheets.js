import Papa from 'papaparse';

import { ApiError } from '../../http/errors.js';

const DELIMITERS = [',', ';', '\t', '|'];
// A spreadsheet reads this line as an instruction, and gives it no row number.
const DELIMITER_LINE_PATTERN = /^"?sep=."?\n/i;

function decodeText(file) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw new ApiError('import_not_utf8');
  }
}

function parseCsv(text, delimiter, options) {
  // Papa Parse reads a quote as an opening quote only directly after the delimiter.
  const paddedQuotePattern = new RegExp(`[${delimiter}] +"(?!["${delimiter}\\n]|$)`, 'g');
  const unpaddedText = text.replace(paddedQuotePattern, `${delimiter}"`);
  return Papa.parse(unpaddedText, { delimiter, newline: '\n', ...options });
}

function readAllRows(text, delimiter) {
  const { data, errors } = parseCsv(text, delimiter);
  if (errors.length === 0) return data;
  // An unmatched quote joins the following lines to its cell, so no later row is reliable.
  throw new ApiError('import_unreadable', {
    message: `Row ${errors[0].row + 1} has a quotation mark (") that does not enclose a whole value. Remove it or close it.`,
  });
}

function countSplitRows({ leadingRows }) {
  return leadingRows.filter((cells) => cells.length > 1).length;
}

function countCells({ leadingRows }) {
  return leadingRows.reduce((cellCount, cells) => cellCount + cells.length, 0);
}

/**
 * Returns one candidate sheet per delimiter, the most likely first. The header decides between
 * them, since title rows mislead Papa Parse's own detection.
 *
 * @returns {import('./table.js').Sheet[]}
 */
export function readCsvSheets(file, leadingRowCount) {
  const text = decodeText(file).replace(/\r\n?/g, '\n').replace(DELIMITER_LINE_PATTERN, '');
  const sheets = DELIMITERS.map((delimiter) => ({
    name: null,
    leadingRows: parseCsv(text, delimiter, { preview: leadingRowCount }).data,
    readRows: () => readAllRows(text, delimiter),
  }));
  return sheets.sort(
    (first, second) =>
      countSplitRows(second) - countSplitRows(first) || countCells(second) - countCells(first)
  );
}
