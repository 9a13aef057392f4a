import { dailyActivityReport } from './dailyActivityReport.js';
import { incidentReport } from './incidentReport.js';
import { patrolReport } from './patrolReport.js';
import { timeClockReport } from './timeClockReport.js';
import { timesheetReport } from './timesheetReport.js';
import { visitorReport } from './visitorReport.js';
import { visitReport } from './visitReport.js';

/**
 * @typedef {object} ReportColumn One column of the PDF, which stacks the fields in its cells. The
 *   CSV and the workbook have one column per field.
 * @property {Record<string, string>} fields SQL expressions by header. Their SQL types become the
 *   workbook's cell types.
 * @property {number} width Relative to the other columns.
 * @property {'right'} [align]
 * @property {boolean} [isLastInCsv] Its fields follow Timezone. Set it on each new column, since a
 *   program may read the CSV's columns by index.
 *
 * @typedef {object} ReportSummary
 * @property {Record<string, string>} figures An even number of values, by label.
 * @property {{title: string, totals: Map<string, number>}} chart `totals` is keyed by date.
 * @property {{title: string, headers: string[], rows: string[][], labelCount?: number}} [breakdown]
 * @property {string} [notice] Printed below the figures.
 *
 * @typedef {object} ReportDefinition
 * @property {ReportColumn[]} columns
 * @property {string} source The query from FROM on. It runs in the site's timezone, with the site's
 *   ID as $1 and the half-open time range as $2 and $3.
 * @property {(db, site) => Promise<unknown[]>} [loadParameters] Further ones for `source`.
 * @property {(db, site) => Promise<object>} [loadSiteDetails] Added to each site of a PDF.
 * @property {Record<string, string>} summaryFields Further SQL expressions for `summarizeRows`.
 * @property {string} recordName What the rows are, in the plural.
 * @property {(rows: object[], sites: object[]) => ReportSummary} summarizeRows
 */

/** @type {Record<string, ReportDefinition>} */
export const REPORT_DEFINITIONS = {
  visitor: visitorReport,
  visit: visitReport,
  patrol: patrolReport,
  incident: incidentReport,
  time_clock: timeClockReport,
  timesheet: timesheetReport,
  daily_report: dailyActivityReport,
};

export function getReportFields(type, isColumnIncluded = () => true) {
  const columns = REPORT_DEFINITIONS[type].columns.filter(isColumnIncluded);
  return Object.assign({}, ...columns.map((column) => column.fields));
}

/** The fields of the CSV and the workbook, in column order. */
export function getSpreadsheetFields(type) {
  return {
    Site: '(SELECT name FROM sites WHERE id = $1)',
    ...getReportFields(type, (column) => !column.isLastInCsv),
    Timezone: '(SELECT timezone FROM sites WHERE id = $1)',
    ...getReportFields(type, (column) => column.isLastInCsv),
  };
}
