import { IMPORT_KINDS } from '@gatebook/domain/imports';

import { bookingDefinition } from '../../src/imports/definitions/bookings.js';
import { createHostDirectory } from '../../src/imports/hostDirectory.js';
import { parseImportFile } from '../../src/imports/parseFile.js';

/** For dates that must be in the future, and less than 5 years ahead. */
export const NEXT_YEAR = new Date().getUTCFullYear() + 1;

export function parseBookingFile(content, options) {
  return parseImportFile(bookingDefinition, Buffer.from(content), {
    site: { timezone: 'Asia/Kuala_Lumpur' },
    hostDirectory: createHostDirectory([]),
    ...options,
  });
}

export async function parseBookingRows(content, options) {
  const { rows } = await parseBookingFile(content, options);
  return rows;
}

/** @param {string[] | Buffer} content The lines of a CSV file, or any file. */
export function postImportFile(user, kind, content, fields) {
  const file = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  return user
    .post(IMPORT_KINDS[kind].path)
    .field({ siteId: user.siteIds[0], ...fields })
    .attach('file', file, 'upload');
}

export async function importFile(user, kind, content, fields) {
  const { body } = await postImportFile(user, kind, content, fields).expect(200);
  return body;
}
