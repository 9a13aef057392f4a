import { MAX_WORKBOOK_UNZIPPED_BYTES } from '@gatebook/domain/limits';
import readWorkbook from 'read-excel-file/node';

import { ApiError } from '../../http/errors.js';
import { unzipWorkbook, zipWorkbook } from './workbookArchive.js';
import { listSheetProperties } from './workbookLayout.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
// A cell that holds only a time has the first date of the 1900 or the 1904 date system.
const EPOCH_DATES = ['1899-12-30', '1904-01-01'];
const SPREADSHEET_PRECISION = 15;

export function isWorkbook(file) {
  return ZIP_SIGNATURE.equals(file.subarray(0, ZIP_SIGNATURE.length));
}

/** A cell has no timezone, and the reader returns its wall-clock time as UTC. */
function formatDateCell(cell) {
  const roundedDate = new Date(Math.round(cell.getTime() / 1000) * 1000);
  // A spreadsheet shows the same for a number that is too large for a date.
  if (Number.isNaN(roundedDate.getTime())) return '#####';
  const [date, isoTime] = roundedDate.toISOString().split('T');
  // No leading zero, which would claim a 24-hour clock: a typed "2:30" is stored as 02:30.
  const time = `${roundedDate.getUTCHours()}:${isoTime.slice(3, 5)}`;
  if (EPOCH_DATES.includes(date)) return time;
  return time === '0:00' ? date : `${date} ${time}`;
}

/** A number with more digits than a spreadsheet keeps has lost some, which the exponent shows. */
function formatNumberCell(cell) {
  if (Math.abs(cell) >= 10 ** SPREADSHEET_PRECISION) return cell.toExponential();
  return String(Number(cell.toPrecision(SPREADSHEET_PRECISION)));
}

/** Returns the text that a CSV file would have for `cell`. */
function formatCell(cell) {
  if (cell instanceof Date) return formatDateCell(cell);
  return typeof cell === 'number' ? formatNumberCell(cell) : String(cell ?? '');
}

function formatRows(rows) {
  return rows.map((cells) => cells.map(formatCell));
}

function countCharacters(sheets) {
  let characterCount = 0;
  for (const cells of sheets.flatMap(({ data }) => data)) {
    for (const cell of cells) characterCount += cell?.length ?? 0;
  }
  return characterCount;
}

async function parseWorkbook(file) {
  try {
    const xmlByPath = unzipWorkbook(file);
    const properties = listSheetProperties(xmlByPath);
    const sheets = await readWorkbook(zipWorkbook(xmlByPath));
    // A sheet that holds only a chart has no `data`.
    return sheets.map(({ sheet, data = [] }, index) => ({
      ...properties[index],
      name: sheet,
      data,
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('import_unreadable', {
      message: 'This is not an .xlsx workbook, or it is damaged. Save it again as .xlsx.',
    });
  }
}

/** @returns {Promise<import('./table.js').Sheet[]>} */
export async function readWorkbookSheets(file, leadingRowCount) {
  const sheets = await parseWorkbook(file);
  // A workbook stores a text once, however many cells show it.
  if (countCharacters(sheets) > MAX_WORKBOOK_UNZIPPED_BYTES) {
    throw new ApiError('import_workbook_too_large');
  }
  return sheets
    .filter(({ data }) => data.length > 0)
    .map(({ data, ...sheet }) => ({
      ...sheet,
      leadingRows: formatRows(data.slice(0, leadingRowCount)),
      readRows: () => formatRows(data),
    }));
}
