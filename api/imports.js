import { IMPORT_KINDS } from '@gatebook/domain/imports';

const IMPORT_TIMEOUT_MS = 120_000;

/**
 * @param {keyof IMPORT_KINDS} kind
 * @param filePart The `uploadPart` of a file from `services.documentPicker`.
 * @param options The parts of a BookingImportOptions. An object is sent as JSON.
 * @returns {Promise<import('./schema').BookingImportResult>} Or the result of another kind.
 */
export async function importFile(client, kind, filePart, options) {
  const body = new FormData();
  for (const [name, value] of Object.entries(options)) {
    if (value) body.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  body.append('file', filePart);
  const { data } = await client.postForm(IMPORT_KINDS[kind].path, body, {
    timeout: IMPORT_TIMEOUT_MS,
  });
  return data;
}

/** @returns {Promise<import('./schema').BookingImportPage>} */
export async function listBookingImports(client, params) {
  const { data } = await client.get('/booking-imports', { params });
  return data;
}

/** @returns {Promise<import('./schema').BookingImport>} */
export async function undoBookingImport(client, id) {
  const { data } = await client.post(`/booking-imports/${id}/undo`, undefined, {
    timeout: IMPORT_TIMEOUT_MS,
  });
  return data;
}
