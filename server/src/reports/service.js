import { ALL_SITES_LABEL, buildReportFileName } from '@gatebook/domain/reports';
import { canReadAllSites } from '@gatebook/domain/roles';
import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError } from '../http/errors.js';
import { generateCsv } from './csv.js';
import { runInExportTransaction } from './exportPool.js';
import { generatePdf } from './pdf/generatePdf.js';
import { selectReportSites } from './queries.js';
import { sendFile } from './sendFile.js';

/**
 * @typedef {object} Report
 * @property {string} type
 * @property {string} from
 * @property {string} to
 * @property {{id: string, name: string, timezone: string}[]} sites
 * @property {string} siteLabel The name of the requested site, or "All sites".
 * @property {string} authorName
 */

const FILE_GENERATORS = { csv: generateCsv, pdf: generatePdf };
const PAUSE_MS = 5;

/**
 * Pauses after a chunk while another request is using `pool`. Otherwise each of that request's
 * statements would wait for the event loop to produce a whole chunk.
 */
async function* throttleChunks(chunks, pool) {
  for await (const chunk of chunks) {
    yield chunk;
    if (pool.idleCount < pool.totalCount) await sleep(PAUSE_MS);
  }
}

export async function exportReport({ db, exportPool, user, query, response }) {
  if (!canReadAllSites(user)) throw new ApiError('site_not_allowed');
  const { type, from, to, format, siteId } = query;
  const sites = await selectReportSites(db, siteId);
  if (sites.length === 0) throw new ApiError('not_found');

  const siteLabel = siteId ? sites[0].name : ALL_SITES_LABEL;
  const report = { type, from, to, sites, siteLabel, authorName: user.displayName };
  const fileName = buildReportFileName(query, siteLabel);
  await runInExportTransaction(exportPool, (exportDb) =>
    sendFile(response, fileName, throttleChunks(FILE_GENERATORS[format](exportDb, report), db))
  );
}
