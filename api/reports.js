import {
  buildIncidentFileName,
  buildReportFileName,
  REPORT_MEDIA_TYPES,
} from '@gatebook/domain/reports';

import { RequestError } from './RequestError';

const INTERRUPTED_MESSAGE =
  'The download did not finish. Check your connection and free storage, then try again.';

/** @typedef {{path: string, params?: object, mediaType: string, fileName: string}} ReportRequest */

/** @param {import('./schema').operations['getReport']['parameters']['query']} params */
export function buildReportRequest(params, siteName) {
  const fileName = buildReportFileName(params, siteName);
  return { path: '/reports', params, mediaType: REPORT_MEDIA_TYPES[params.format], fileName };
}

export function buildIncidentReportRequest(incident, siteName) {
  const fileName = buildIncidentFileName(incident, siteName);
  return { path: `/incidents/${incident.id}/report`, mediaType: REPORT_MEDIA_TYPES.pdf, fileName };
}

/** Builds the RequestError of a failed download. The body can be a proxy's HTML instead of JSON. */
async function readRequestError({ status, contentType, readText }) {
  if (!contentType?.startsWith('application/json')) return new RequestError();
  return new RequestError({ ...JSON.parse(await readText()), status });
}

/**
 * Resolves only with a complete report. The `downloads` service makes the request, since axios
 * would hold the whole file in memory.
 *
 * @param {ReportRequest} request
 * @param {{downloads: object, token: string, signal: AbortSignal,
 *   onProgress: (byteCount: number) => void}} options
 * @returns {Promise<{byteCount: number, shareFile: () => Promise<void>, releaseFile: () => void}>}
 */
export async function downloadReport(client, request, { downloads, token, ...options }) {
  const { path, params, mediaType, fileName } = request;
  const url = client.getUri({ url: path, params });
  const headers = { Authorization: `Bearer ${token}` };
  const download = await downloads
    .downloadFile({ ...options, url, headers, fileName })
    .catch(() => {
      throw new RequestError({ message: INTERRUPTED_MESSAGE });
    });

  const isReport = download.status === 200 && download.contentType?.startsWith(mediaType);
  if (!isReport) throw await readRequestError(download).finally(download.releaseFile);
  const { byteCount, releaseFile } = download;
  return { byteCount, releaseFile, shareFile: () => download.shareFile(mediaType) };
}
