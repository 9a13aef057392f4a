import { MAX_PDF_ROW_COUNT } from '@gatebook/domain/limits';
import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

import { ApiError } from '../../http/errors.js';
import { getReportFields, REPORT_DEFINITIONS } from '../definitions/index.js';
import { buildSelect, fetchRowBatches } from '../queries.js';

const WORKER_URL = new URL('./worker.js', import.meta.url);
// Under its default limits, V8 lets the heap grow to several times the live data.
const WORKER_RESOURCE_LIMITS = { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 24 };

/** Returns the report's sites, each with its `rows`. */
async function loadSiteRows(db, { type, sites, from, to }) {
  const { source, summaryFields } = REPORT_DEFINITIONS[type];
  const sql = buildSelect({ ...getReportFields(type), ...summaryFields }, source);
  const loadedSites = sites.map((site) => ({ ...site, rows: [] }));
  let rowCount = 0;
  for (const site of loadedSites) {
    for await (const rows of fetchRowBatches(db, sql, { site, from, to })) {
      rowCount += rows.length;
      if (rowCount > MAX_PDF_ROW_COUNT) throw new ApiError('pdf_too_large');
      site.rows.push(...rows);
    }
  }
  return loadedSites;
}

/**
 * Yields the file page by page. pdfkit is synchronous, so a worker thread draws it.
 *
 * @param {import('../service.js').Report} report
 */
export async function* generatePdf(db, report) {
  const worker = new Worker(WORKER_URL, {
    resourceLimits: WORKER_RESOURCE_LIMITS,
    workerData: { ...report, sites: await loadSiteRows(db, report) },
  });
  try {
    for await (const [chunk] of on(worker, 'message', { close: ['exit'] })) yield chunk;
  } finally {
    await worker.terminate();
  }
}
