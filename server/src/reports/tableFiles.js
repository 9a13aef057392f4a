import { getReportFields, getSpreadsheetFields, REPORT_DEFINITIONS } from './definitions/index.js';
import { fetchReportBatches } from './queries.js';
import { renderInThread } from './renderThread.js';
import { createSizeCheck } from './sizeLimits.js';

async function* limitBatches(batches, format) {
  const checkSize = createSizeCheck(format);
  for await (const batch of batches) {
    checkSize(batch.rows);
    yield batch;
  }
}

/** @param {import('./service.js').Report} report */
export async function* generateTablePdf(db, report) {
  const { summaryFields, loadSiteDetails } = REPORT_DEFINITIONS[report.type];
  const sites = [];
  for (const site of report.sites) sites.push({ ...site, ...(await loadSiteDetails?.(db, site)) });
  const fields = { ...getReportFields(report.type), ...summaryFields };
  const batches = fetchReportBatches(db, report, fields);
  yield* renderInThread('pdf', { ...report, sites }, limitBatches(batches, 'pdf'));
}

/** @param {import('./service.js').Report} report */
export function generateWorkbook(db, report) {
  const batches = fetchReportBatches(db, report, getSpreadsheetFields(report.type), 'array');
  return renderInThread('xlsx', report, limitBatches(batches, 'xlsx'));
}
