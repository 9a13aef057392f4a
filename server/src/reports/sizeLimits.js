import {
  MAX_PDF_ROW_COUNT,
  MAX_REPORT_TEXT_BYTES,
  MAX_XLSX_ROW_COUNT,
} from '@gatebook/domain/limits';

import { ApiError } from '../http/errors.js';

const LIMITS_BY_FORMAT = {
  pdf: { maxRowCount: MAX_PDF_ROW_COUNT, errorCode: 'pdf_too_large' },
  xlsx: { maxRowCount: MAX_XLSX_ROW_COUNT, errorCode: 'xlsx_too_large' },
};

/**
 * For a file that is built in memory. Returns `checkSize(rows)`, which throws once the rows of all
 * its calls exceed a limit of `format`.
 */
export function createSizeCheck(format) {
  const { maxRowCount, errorCode } = LIMITS_BY_FORMAT[format];
  let rowCount = 0;
  let byteCount = 0;
  return function checkSize(rows) {
    rowCount += rows.length;
    for (const row of rows) byteCount += Buffer.byteLength(Object.values(row).join(''));
    if (rowCount > maxRowCount || byteCount > MAX_REPORT_TEXT_BYTES) throw new ApiError(errorCode);
  };
}
