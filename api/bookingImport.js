const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param filePart The `uploadPart` of a file from `services.documentPicker`.
 * @param {import('./schema').BookingImportOptions} options
 * @returns {Promise<import('./schema').BookingImportResult>}
 */
export async function importBookings(client, filePart, { siteId, dateOrder, dryRun }) {
  const body = new FormData();
  body.append('siteId', siteId);
  body.append('dryRun', String(dryRun));
  if (dateOrder) body.append('dateOrder', dateOrder);
  body.append('file', filePart);
  const { data } = await client.postForm('/visits/import', body, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return data;
}
