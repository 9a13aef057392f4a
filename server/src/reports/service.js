import {
  ALL_SITES_LABEL,
  buildIncidentFileName,
  buildReportFileName,
  SITE_SUMMARY_TYPE,
} from '@gatebook/domain/reports';
import { canReadAllSites } from '@gatebook/domain/roles';

import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { ApiError } from '../http/errors.js';
import { getIncident } from '../incidents/service.js';
import { findOrganisation } from '../organisation/queries.js';
import { loadSiteRanges } from '../sites/dateRange.js';
import { selectSiteTimezones } from '../sites/queries.js';
import { generateCsv } from './csv.js';
import { recordExport } from './exportAudit.js';
import { getStallTimeoutMs, runInExportTransaction, throttleQueries } from './exportPool.js';
import { selectIncidentPhotos } from './queries.js';
import { renderInThread } from './renderThread.js';
import { sendFile } from './sendFile.js';
import { generateSiteSummary } from './siteSummary/summaryService.js';
import { generateTablePdf, generateWorkbook } from './tableFiles.js';

/**
 * @typedef {object} Report
 * @property {string} type
 * @property {import('../sites/dateRange.js').SiteRange[]} sites
 * @property {string} siteLabel The name of the requested site, or "All sites".
 * @property {string} authorName
 * @property {{name: ?string, logo: ?Uint8Array}} organisation
 * @property {string} [comment] The supervisor's, in a site summary.
 */

const TABLE_GENERATORS = { csv: generateCsv, xlsx: generateWorkbook, pdf: generateTablePdf };

/** The audit rows commit before the first chunk is sent. A rejected export has none. */
async function* generateAuditedFile(context, exportDb, { report, generateFile, auditValues }) {
  const { db: pool, user } = context;
  const organisation = await findOrganisation(exportDb);
  const authorName = user.displayName;
  let isAudited = false;
  for await (const chunk of generateFile(exportDb, { ...report, organisation, authorName })) {
    if (!isAudited) {
      await runWriteTransaction(pool, (db) => recordExport(db, user, report, auditValues));
      isAudited = true;
    }
    yield chunk;
  }
}

function sendExport(context, { fileName, ...file }) {
  const { db, exportPool, response } = context;
  return runInExportTransaction(exportPool, (exportDb) => {
    const chunks = generateAuditedFile(context, throttleQueries(exportDb, db), file);
    return sendFile(response, fileName, chunks, () => getStallTimeoutMs(exportPool));
  });
}

export async function exportReport(context) {
  const { db, user, query } = context;
  if (!canReadAllSites(user)) throw new ApiError('site_not_allowed');
  const { type, format, siteId, comment } = query;
  const sites = await loadSiteRanges(db, query);
  if (sites.length === 0) throw new ApiError('not_found');

  const siteLabel = siteId ? sites[0].name : ALL_SITES_LABEL;
  await sendExport(context, {
    report: { type, sites, siteLabel, comment },
    generateFile: type === SITE_SUMMARY_TYPE ? generateSiteSummary : TABLE_GENERATORS[format],
    fileName: buildReportFileName(query, siteLabel),
    auditValues: { type, format },
  });
}

async function* generateIncidentPdf(db, report) {
  const photos = await selectIncidentPhotos(db, report.incident.id);
  yield* renderInThread('incident', { ...report, photos });
}

export async function exportIncident(context) {
  const { db, user, params } = context;
  const incident = await getIncident(db, user, params.id);
  const [site] = await selectSiteTimezones(db, incident.siteId);
  await sendExport(context, {
    report: { incident, sites: [site], siteLabel: site.name },
    generateFile: generateIncidentPdf,
    fileName: buildIncidentFileName(incident, site.name),
    auditValues: { type: 'incident', format: 'pdf', referenceNumber: incident.referenceNumber },
  });
}
