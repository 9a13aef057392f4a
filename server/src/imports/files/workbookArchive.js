import { MAX_WORKBOOK_CELL_COUNT, MAX_WORKBOOK_UNZIPPED_BYTES } from '@gatebook/domain/limits';
import { Unzip, UnzipInflate, zipSync } from 'fflate';

import { ApiError } from '../../http/errors.js';
import { parseColumnNumber } from './workbookLayout.js';

// Deflate expands at most 1,032 times, so one chunk exceeds the limit by at most 8 MB.
const CHUNK_BYTES = 8192;
const XML_PATH_PATTERN = /\.(xml|rels)$/;
const ERROR_CELL_PATTERN = /([<:]c\s[^<>]{0,200}?\bt=)"e"/g;
const ROW_NUMBER_PATTERN = /[<:]row\s[^<>]{0,200}?\br="(\d+)"/g;
// A cell that has only formatting is a self-closing element, which this does not match.
const FILLED_CELL_PATTERN = /[<:]c\s[^<>]{0,200}?\br="([A-Z]+)(\d+)"[^<>/]{0,200}>/g;
// The memory of an empty row, in cells.
const ROW_OVERHEAD = 3;

/** The reader allocates every row, and every cell from A1 to the last filled row and column. */
function countAllocatedCells(xml) {
  let [rowCount, filledRowCount, filledColumnCount] = [0, 0, 0];
  for (const [, rowNumber] of xml.matchAll(ROW_NUMBER_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
  }
  for (const [, letters, rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
    filledRowCount = Math.max(filledRowCount, Number(rowNumber));
    filledColumnCount = Math.max(filledColumnCount, parseColumnNumber(letters));
  }
  return Math.max(rowCount, filledRowCount) * ROW_OVERHEAD + filledRowCount * filledColumnCount;
}

/**
 * Returns `[path, xml]` for each XML entry, with one character per byte. It counts the bytes as they
 * are inflated, since an archive can understate its sizes.
 */
function inflateXmlEntries(file) {
  const chunksByPath = new Map();
  let byteCount = 0;
  const unzip = new Unzip((entry) => {
    if (!XML_PATH_PATTERN.test(entry.name)) return;
    chunksByPath.set(entry.name, []);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      byteCount += chunk.length;
      if (byteCount > MAX_WORKBOOK_UNZIPPED_BYTES) throw new ApiError('import_workbook_too_large');
      chunksByPath.get(entry.name).push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < file.length; start += CHUNK_BYTES) {
    unzip.push(file.subarray(start, start + CHUNK_BYTES), start + CHUNK_BYTES >= file.length);
  }
  return [...chunksByPath].map(([path, chunks]) => [
    path,
    Buffer.concat(chunks).toString('latin1'),
  ]);
}

/**
 * Returns the workbook's XML by path, or throws when read-excel-file, which has no limits, could not
 * hold it in memory.
 */
export function unzipWorkbook(file) {
  const entries = inflateXmlEntries(file);
  const cellCount = entries.reduce((count, [, xml]) => count + countAllocatedCells(xml), 0);
  if (cellCount > MAX_WORKBOOK_CELL_COUNT) {
    throw new ApiError('import_workbook_too_large', {
      message: 'This workbook has cells far outside its list. Copy the list into a new workbook.',
    });
  }
  return new Map(entries);
}

/**
 * read-excel-file returns an error cell such as #REF! as empty; as text, it makes its row invalid.
 * It also ignores `date1904="true"`, which LibreOffice writes, and returns dates 4 years early.
 */
function normalizeXml(xml) {
  return xml.replace(ERROR_CELL_PATTERN, '$1"str"').replace(' date1904="true"', ' date1904="1"');
}

/** Returns an archive for read-excel-file that holds only the result of `unzipWorkbook`. */
export function zipWorkbook(xmlByPath) {
  const encodeEntry = ([path, xml]) => [path, Buffer.from(normalizeXml(xml), 'latin1')];
  return Buffer.from(zipSync(Object.fromEntries([...xmlByPath].map(encodeEntry)), { level: 0 }));
}
