import { REPORT_MEDIA_TYPES } from '@gatebook/domain/reports';

import { RequestError } from './RequestError';

const INTERRUPTED_MESSAGE =
  'The download did not finish. Check your connection and free storage, then try again.';

/** Builds the RequestError of a failed download. The body can be a proxy's HTML instead of JSON. */
async function readRequestError({ status, contentType, readText }) {
  if (!contentType?.startsWith('application/json')) return new RequestError();
  return new RequestError({ ...JSON.parse(await readText()), status });
}

/**
 * Resolves only with a complete report. The `downloads` service makes the request, since axios
 * would hold the whole file in memory.
 *
 * @param {import('./schema').operations['getReport']['parameters']['query']} params
 * @param {{downloads: object, token: string, fileName: string, signal: AbortSignal,
 *   onProgress: (byteCount: number) => void}} options
 * @returns {Promise<{byteCount: number, shareFile: () => Promise<void>, releaseFile: () => void}>}
 */
export async function downloadReport(client, params, { downloads, token, ...options }) {
  const url = client.getUri({ url: '/reports', params });
  const headers = { Authorization: `Bearer ${token}` };
  const download = await downloads.downloadFile({ ...options, url, headers }).catch(() => {
    throw new RequestError({ message: INTERRUPTED_MESSAGE });
  });

  const mediaType = REPORT_MEDIA_TYPES[params.format];
  const isReport = download.status === 200 && download.contentType?.startsWith(mediaType);
  if (!isReport) throw await readRequestError(download).finally(download.releaseFile);
  const { byteCount, releaseFile } = download;
  return { byteCount, releaseFile, shareFile: () => download.shareFile(mediaType) };
}
