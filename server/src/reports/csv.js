import Papa from 'papaparse';

import { getReportFields, REPORT_DEFINITIONS } from './definitions/index.js';
import { buildSelect, fetchRowBatches } from './queries.js';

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

function getCsvFields(type) {
  return {
    Site: '(SELECT name FROM sites WHERE id = $1)',
    ...getReportFields(type, (column) => !column.isLastInCsv),
    Timezone: '(SELECT timezone FROM sites WHERE id = $1)',
    ...getReportFields(type, (column) => column.isLastInCsv),
  };
}

export function buildCsvSelect(type) {
  return buildSelect(getCsvFields(type), REPORT_DEFINITIONS[type].source);
}

/** @param {import('./service.js').Report} report */
export async function* generateCsv(db, { type, sites, from, to }) {
  // The header waits for the first batch, so that a failed query gets an error response.
  let unsentHeader = BYTE_ORDER_MARK + formatRows([Object.keys(getCsvFields(type))]);
  const sql = buildCsvSelect(type);
  for (const site of sites) {
    for await (const rows of fetchRowBatches(db, sql, { site, from, to, rowMode: 'array' })) {
      yield unsentHeader + formatRows(rows);
      unsentHeader = '';
    }
  }
}
