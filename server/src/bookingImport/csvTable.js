import { MAX_IMPORT_ROW_COUNT } from '@gatebook/domain/limits';
import { isDeepStrictEqual } from 'node:util';
import Papa from 'papaparse';

import { ApiError } from '../http/errors.js';
import { matchHeaders, resolveColumnIndexes } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;
// Zero-width spaces and the direction marks that come with a number copied from a contact list.
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

function decodeText(file) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw new ApiError('import_not_utf8');
  }
}

/** Also unwraps `="0123"` and `'0123`, with which a spreadsheet keeps a number as text. */
function cleanCell(cell) {
  return cell
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '')
    .normalize('NFC');
}

function parseCsv(text, delimiter, options) {
  // Papa Parse reads a quote as an opening quote only directly after the delimiter.
  const paddedQuotePattern = new RegExp(`[${delimiter}] +"(?!")`, 'g');
  const unpaddedText = text.replace(paddedQuotePattern, `${delimiter}"`);
  return Papa.parse(unpaddedText, { delimiter, newline: '\n', ...options });
}

/**
 * The header is the row with the most known column names. It also decides the delimiter, since
 * title rows mislead Papa Parse's own detection.
 */
function findHeader(text) {
  let header = { delimiter: DELIMITERS[0], rowIndex: 0, cells: [], matchCount: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = parseCsv(text, delimiter, { preview: HEADER_SEARCH_ROW_COUNT });
    data.forEach((cells, rowIndex) => {
      const matchCount = matchHeaders(cells).length;
      if (matchCount > header.matchCount) header = { delimiter, rowIndex, cells, matchCount };
    });
  }
  return { ...header, cells: header.cells.map(cleanCell) };
}

/** Returns `{line, cells}` for each row below the header, that has text and is not the header again. */
function readDataRows(text, header) {
  const { data, errors } = parseCsv(text, header.delimiter);
  const rows = [];
  let line = 1;
  data.forEach((rawCells, rowIndex) => {
    // An unmatched quote joins the following lines to its cell, so no later row is reliable.
    if (rowIndex === errors[0]?.row) {
      throw new ApiError('import_unreadable', {
        message: `Line ${line} has a quotation mark (") that does not enclose a whole value. Remove it or close it.`,
      });
    }
    const rowText = rawCells.join('');
    if (rowIndex > header.rowIndex && ALPHANUMERIC_PATTERN.test(rowText)) {
      const cells = rawCells.map(cleanCell);
      if (!isDeepStrictEqual(cells, header.cells)) rows.push({ line, cells });
      if (rows.length > MAX_IMPORT_ROW_COUNT) throw new ApiError('import_too_many_rows');
    }
    // A quoted cell can span lines.
    line += rowText.split('\n').length;
  });
  return rows;
}

/**
 * Reads a CSV file into rows of text by column.
 *
 * @param {Buffer} file
 * @returns {{ignoredColumns: string[],
 *   rows: {line: number, values: Record<string, string>, hasSurplusCells: boolean}[]}}
 */
export function readCsvTable(file) {
  const text = decodeText(file).replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new ApiError('import_empty');
  const header = findHeader(text);
  const columnIndexes = [...resolveColumnIndexes(header.cells)];
  const rows = readDataRows(text, header);
  if (rows.length === 0) throw new ApiError('import_empty');

  // Empty surplus cells on every row are trailing delimiters. On only some rows, they show that an
  // unquoted delimiter has shifted the values.
  const maxCellCount = Math.max(
    header.cells.length,
    Math.min(...rows.map((row) => row.cells.length))
  );
  const usedIndexes = new Set(columnIndexes.map(([, index]) => index));
  return {
    ignoredColumns: header.cells.filter((cell, index) => cell && !usedIndexes.has(index)),
    rows: rows.map(({ line, cells }) => ({
      line,
      values: Object.fromEntries(
        columnIndexes.map(([column, index]) => [column, cells[index] ?? ''])
      ),
      hasSurplusCells:
        cells.length > maxCellCount || cells.slice(header.cells.length).some(Boolean),
    })),
  };
}
