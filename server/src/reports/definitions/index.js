import { incidentReport } from './incidentReport.js';
import { patrolReport } from './patrolReport.js';
import { timeClockReport } from './timeClockReport.js';
import { visitorReport } from './visitorReport.js';
import { visitReport } from './visitReport.js';

/**
 * @typedef {object} ReportColumn One column of the PDF, which stacks the fields in its cells. The
 *   CSV has one column per field.
 * @property {Record<string, string>} fields SQL expressions by header.
 * @property {number} width Relative to the other columns.
 * @property {'right'} [align]
 *
 * @typedef {object} ReportSummary
 * @property {Record<string, string>} figures Four values by label.
 * @property {{title: string, totals: Map<string, number>}} chart `totals` is keyed by date.
 * @property {{title: string, headers: string[], rows: string[][]}} [breakdown]
 *
 * @typedef {object} ReportDefinition
 * @property {ReportColumn[]} columns
 * @property {string} source The query from FROM on. It runs in the site's timezone, with the site's
 *   ID as $1 and the half-open time range as $2 and $3.
 * @property {Record<string, string>} summaryFields Further SQL expressions for `summarizeRows`.
 * @property {string} recordName What the rows are, in the plural.
 * @property {(rows: object[]) => ReportSummary} summarizeRows
 */

/** @type {Record<string, ReportDefinition>} */
export const REPORT_DEFINITIONS = {
  visitor: visitorReport,
  visit: visitReport,
  patrol: patrolReport,
  incident: incidentReport,
  time_clock: timeClockReport,
};

export function getReportFields(type) {
  return Object.assign({}, ...REPORT_DEFINITIONS[type].columns.map((column) => column.fields));
}
