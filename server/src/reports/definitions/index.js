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
 * @property {boolean} [isLastInCsv] Its fields follow Timezone. Set it on each new column, since a
 *   program may read the CSV's columns by index.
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

export function getReportFields(type, isColumnIncluded = () => true) {
  const columns = REPORT_DEFINITIONS[type].columns.filter(isColumnIncluded);
  return Object.assign({}, ...columns.map((column) => column.fields));
}
