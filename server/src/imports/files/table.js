import { isDeepStrictEqual } from 'node:util';

import { ApiError } from '../../http/errors.js';
import { readCsvSheets } from './csvSheets.js';
import { formatDigits } from './digitFormats.js';
import { isWorkbook, readWorkbookSheets } from './workbookSheets.js';

/**
 * @typedef {object} Sheet
 * @property {?string} name
 * @property {string[][]} leadingRows
 * @property {() => string[][]} readRows
 * @property {boolean} [isHidden]
 * @property {() => import('./workbookLayout.js').SheetLayout} [readLayout]
 *
 * @typedef {object} Column
 * @property {number} index
 * @property {string} header Empty when the column has none.
 * @property {string} name The header, made unique with the column's letter where necessary.
 * @property {string[]} samples
 */

const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 200;
const MAX_NAME_LENGTH = 200;
const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 40;
const MAX_MERGED_CELL_LENGTH = 500;
const EMPTY_LAYOUT = {
  hiddenLines: new Set(),
  strikethroughLines: new Set(),
  mergedRanges: [],
  digitFormatCells: [],
};

// A question mark counts, since it replaces a letter that the file's encoding did not have.
const CONTENT_PATTERN = /[\p{L}\p{N}?]/u;
// An email, a time, a date or a long number, none of which a header row has.
const DATA_VALUE_PATTERN = /\S@\S|\d[:/.-]\d|\d{5}/;
const TOTAL_ROW_PATTERN =
  /^(((sub|grand) ?)?totals?|head ?count|summe|gesamt(ergebnis|summe)?|anzahl)( \p{L}+)? ?:?[\d\s.,]*(\d \p{L}+)?$/iu;
// "Total Security" can be a company as well as a subtotal.
const AMBIGUOUS_TOTAL_PATTERN = /^(Total|TOTAL) \p{Lu}\p{L}+$/u;
const FOOTER_PATTERN = /^(page \d+|(report )?(generated|exported|printed)( (on|at|by)\b|:))/i;
// A page's footer has a left, a centre and a right section.
const MAX_FOOTER_CELL_COUNT = 3;
// Zero-width spaces, and the direction marks of a number copied from a contact list.
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/**
 * Keeps line breaks, which can separate names. Also unwraps `="0123"` and `'0123`, with which a
 * spreadsheet keeps a number as text.
 */
export function cleanCell(cell) {
  return cell
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '')
    .normalize('NFC');
}

function countFilledCells(cells) {
  return cells.filter((cell) => CONTENT_PATTERN.test(cell)).length;
}

/**
 * The header is the row with the most known headers, or else the first that is wider than a title.
 * `rowIndex` is -1 when the sheet starts with data.
 */
function findHeaderRow(rows, countKnownHeaders) {
  const width = Math.max(0, ...rows.map(countFilledCells));
  const matchCounts = rows.map((cells) => countKnownHeaders(cells.slice(0, MAX_COLUMN_COUNT)));
  const matchCount = Math.max(0, ...matchCounts);
  // In a wide table, a single match can be a value such as "Visitor", or a title's "Date:".
  if (matchCount >= (width > 2 ? 2 : 1)) {
    return { rowIndex: matchCounts.indexOf(matchCount), matchCount };
  }
  const rowIndex = rows.findIndex((cells) => countFilledCells(cells) > width / 2);
  if (matchCounts[rowIndex] > 0) return { rowIndex, matchCount };
  const isData = rows[rowIndex]?.some((cell) => DATA_VALUE_PATTERN.test(cell));
  return { rowIndex: isData ? -1 : rowIndex, matchCount: 0 };
}

function selectSheet(sheets, { sheetName, countKnownHeaders }) {
  const candidates = sheets
    .filter((sheet) => (sheetName ? sheet.name === sheetName : !sheet.isHidden))
    .map((sheet) => ({ sheet, ...findHeaderRow(sheet.leadingRows, countKnownHeaders) }))
    .sort((first, second) => second.matchCount - first.matchCount);
  if (sheetName && candidates.length === 0) {
    const message = `This file has no sheet "${sheetName}"`;
    throw new ApiError('invalid_input', { field: 'sheetName', message });
  }
  return candidates[0];
}

function isPossiblyTotalRow(cells) {
  const [firstCell, ...otherCells] = cells.filter(Boolean);
  return TOTAL_ROW_PATTERN.test(firstCell) && !otherCells.some((cell) => /\p{L}/u.test(cell));
}

function isFooterRow(cells) {
  const firstCell = cells.find(Boolean);
  if (FOOTER_PATTERN.test(firstCell)) return countFilledCells(cells) <= MAX_FOOTER_CELL_COUNT;
  return isPossiblyTotalRow(cells) && !AMBIGUOUS_TOTAL_PATTERN.test(firstCell);
}

/** Returns at most `maxRowCount + 1` rows. `line` is the row number that a spreadsheet shows. */
function readDataRows(allRows, headerRowIndex, headers, maxRowCount) {
  const rows = [];
  for (let index = headerRowIndex + 1; index < allRows.length; index++) {
    if (countFilledCells(allRows[index]) === 0) continue;
    const cells = allRows[index].map(cleanCell);
    if (isDeepStrictEqual(cells, headers) || isFooterRow(cells)) continue;
    rows.push({ line: index + 1, cells });
    if (rows.length > maxRowCount) break;
  }
  return rows;
}

/** Leaves a 0 as it is, since a formula that reads an empty cell has that value. */
function applyDigitFormats(rows, digitFormatCells) {
  const cellsByLine = new Map(rows.map(({ line, cells }) => [line, cells]));
  for (const { line, columnIndex, tokens } of digitFormatCells) {
    const cells = cellsByLine.get(line);
    const value = cells?.[columnIndex] ?? '';
    if (/^[1-9]\d*$/.test(value)) cells[columnIndex] = formatDigits(value, tokens).trim();
  }
}

/** A workbook stores the value of a merged cell only in its first row. */
function fillMergedCells(rows, mergedRanges) {
  const indexesByLine = new Map(rows.map(({ line }, index) => [line, index]));
  for (const { columnIndex, firstLine, lastLine } of mergedRanges) {
    const firstIndex = indexesByLine.get(firstLine);
    const value = rows[firstIndex]?.cells[columnIndex];
    if (!value || value.length > MAX_MERGED_CELL_LENGTH) continue;
    const isCovered = (row) => row?.line <= lastLine && !row.cells[columnIndex];
    for (let index = firstIndex + 1; isCovered(rows[index]); index++) {
      rows[index].cells[columnIndex] = value;
    }
  }
}

/** Adds the `error` of each row that is doubtful whatever its values are. */
function addLayoutErrors(rows, columnCount, { hiddenLines, strikethroughLines }) {
  // Empty surplus cells on every row are trailing delimiters. On only some rows, they show that an
  // unquoted delimiter has shifted the values.
  const maxCellCount = Math.max(columnCount, Math.min(...rows.map((row) => row.cells.length)));

  function describeError({ line, cells }) {
    if (cells.length > maxCellCount || cells.slice(columnCount).some(Boolean)) {
      return 'This row has more values than the header. Put quotes around a value that contains the separator.';
    }
    if (hiddenLines.has(line)) {
      return 'This row is hidden or filtered out. To import it, show it and save the file again.';
    }
    if (strikethroughLines.has(line)) {
      return 'This row has crossed-out text. To import it, remove the strikethrough.';
    }
    if (isPossiblyTotalRow(cells)) {
      return 'This row may be a total. If it is not, add text, such as an email, to another of its cells.';
    }
    return null;
  }

  return rows.map((row) => ({ ...row, error: describeError(row) }));
}

function formatColumnLetters(index) {
  const prefix = index >= 26 ? formatColumnLetters(Math.floor(index / 26) - 1) : '';
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % 26));
}

function listSamples(rows, index) {
  const samples = new Set();
  for (const { cells } of rows) {
    if (cells[index]) samples.add(cells[index].slice(0, MAX_SAMPLE_LENGTH).replaceAll('\n', ' '));
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

/** @returns {Column[]} */
function listColumns(headerCells, rows) {
  const headers = headerCells
    .slice(0, MAX_COLUMN_COUNT)
    .map((cell) => cell.slice(0, MAX_NAME_LENGTH).replaceAll('\n', ' '));
  const columns = headers.map((header, index) => {
    const letters = formatColumnLetters(index);
    const uniqueHeader = headers.indexOf(header) < index ? `${header} (column ${letters})` : header;
    const name = header ? uniqueHeader : `Column ${letters}`;
    return { index, header, name, samples: listSamples(rows, index) };
  });
  return columns.filter(({ header, samples }) => header || samples.length > 0);
}

/**
 * Reads a CSV file or a workbook into rows of text. Returns null when it has no data row.
 *
 * @param {Uint8Array} file
 * @param {(cells: string[]) => number} options.countKnownHeaders
 * @param {number} options.maxRowCount
 * @param {string} [options.sheetName] By default, the first visible one with the most known headers.
 * @returns {Promise<?{sheetName: ?string, sheetNames: string[], columns: Column[],
 *   rows: {line: number, cells: string[], error: ?string}[]}>}
 */
export async function readTable(file, options) {
  const readSheets = isWorkbook(file) ? readWorkbookSheets : readCsvSheets;
  const sheets = await readSheets(file, HEADER_SEARCH_ROW_COUNT);
  const { sheet, rowIndex } = selectSheet(sheets, options) ?? {};
  if (!sheet) return null;

  const allRows = sheet.readRows();
  const width = Math.max(0, ...sheet.leadingRows.map((cells) => cells.length));
  const headers = allRows[rowIndex]?.map(cleanCell) ?? Array(width).fill('');
  const rows = readDataRows(allRows, rowIndex, headers, options.maxRowCount);
  if (rows.length === 0) return null;

  const layout = sheet.readLayout?.() ?? EMPTY_LAYOUT;
  applyDigitFormats(rows, layout.digitFormatCells);
  fillMergedCells(rows, layout.mergedRanges);
  return {
    sheetName: sheet.name,
    sheetNames: sheets.map(({ name }) => name).filter(Boolean),
    columns: listColumns(headers, rows),
    rows: addLayoutErrors(rows, headers.length, layout),
  };
}
