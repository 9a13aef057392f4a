import { setTimeout as sleep } from 'node:timers/promises';

import { createPool, runOnSnapshot } from '../db/pool.js';
import { ApiError } from '../http/errors.js';

export const MAX_CONCURRENT_EXPORT_COUNT = 3;
const QUEUE_TIMEOUT_MS = 10_000;
const STALL_TIMEOUT_MS = 30_000;
// Shorter than QUEUE_TIMEOUT_MS, so that a stalled download never causes a 429.
const CONTENDED_STALL_TIMEOUT_MS = 5000;
// Phones abandon a download after 60 s without data.
const TIMEOUTS = { lockMs: 10_000, statementMs: 45_000, idleTransactionMs: 90_000 };
// pg gives this error no code.
const QUEUE_TIMEOUT_MESSAGE = 'timeout exceeded when trying to connect';
const THROTTLE_DELAY_MS = 5;

/** Exports have their own connections, so that they cannot take those that check-ins need. */
export function createExportPool(databaseUrl, logger) {
  return createPool(databaseUrl, logger, {
    max: MAX_CONCURRENT_EXPORT_COUNT,
    connectionTimeoutMillis: QUEUE_TIMEOUT_MS,
    timeouts: TIMEOUTS,
    application_name: 'gatebook_export',
  });
}

export function getStallTimeoutMs(exportPool) {
  return exportPool.waitingCount > 0 ? CONTENDED_STALL_TIMEOUT_MS : STALL_TIMEOUT_MS;
}

/**
 * Wraps `exportDb`, delaying each statement while a request is using `requestPool`. Otherwise each
 * statement of that request would wait for the event loop to process a batch of exported rows.
 */
export function throttleQueries(exportDb, requestPool) {
  return {
    async query(statement, values) {
      if (requestPool.idleCount < requestPool.totalCount) await sleep(THROTTLE_DELAY_MS);
      return exportDb.query(statement, values);
    },
  };
}

/** Runs `callback(db)` on one snapshot of the database, once a connection is free. */
export async function runInExportTransaction(exportPool, callback) {
  try {
    await runOnSnapshot(exportPool, callback);
  } catch (error) {
    throw error.message === QUEUE_TIMEOUT_MESSAGE ? new ApiError('exports_busy') : error;
  }
}
