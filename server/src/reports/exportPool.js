import { createPool } from '../db/pool.js';

export const MAX_CONCURRENT_EXPORT_COUNT = 3;

/** Exports have their own connections, so that they cannot take those that check-ins need. */
export function createExportPool(databaseUrl, logger) {
  return createPool(databaseUrl, logger, {
    max: MAX_CONCURRENT_EXPORT_COUNT,
    application_name: 'gatebook_export',
  });
}
