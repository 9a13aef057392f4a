import Papa from 'papaparse';

import { getSpreadsheetFields } from './definitions/index.js';
import { fetchReportBatches } from './queries.js';

// Excel reads a CSV file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
// Text that a spreadsheet would change gets a leading apostrophe: a formula, which includes the
// phone number +1-555-0142 (evaluated as -696), and digits that as a number would lose a leading
// zero or show as 6.01E+11.
const ESCAPED_TEXT_PATTERN = /^[=+\-@\t\r＝＋－＠]|^(0\d+|\d{12,})$/;

function formatRows(rows) {
  if (rows.length === 0) return '';
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: ESCAPED_TEXT_PATTERN }) + LINE_END;
}

/** @param {import('./service.js').Report} report */
export async function* generateCsv(db, report) {
  const fields = getSpreadsheetFields(report.type);
  // The header waits for the first batch, so that a failed query gets an error response.
  let unsentHeader = BYTE_ORDER_MARK + formatRows([Object.keys(fields)]);
  for await (const { rows } of fetchReportBatches(db, report, fields, 'array')) {
    yield unsentHeader + formatRows(rows);
    unsentHeader = '';
  }
}
