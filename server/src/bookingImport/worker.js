import { parentPort, workerData as config } from 'node:worker_threads';

import { createPool } from '../db/pool.js';
import { ApiError } from '../http/errors.js';
import { runWrite } from '../http/writePath.js';
import { createLogger } from '../logger.js';
import { bookingImportRoute } from './routes.js';

const MAX_CONNECTION_COUNT = 5;

const pool = createPool(config.databaseUrl, createLogger(config.logLevel), {
  max: MAX_CONNECTION_COUNT,
  application_name: 'gatebook_import',
});

/** A message to another thread would lose an error's class and fields. */
function serializeError(error) {
  const { name, message, stack } = error;
  return { ...error, name, message, stack, isApiError: error instanceof ApiError };
}

parentPort.on('message', async ({ context, replyPort }) => {
  try {
    replyPort.postMessage({ result: await runWrite(bookingImportRoute, { ...context, db: pool }) });
  } catch (error) {
    replyPort.postMessage({ error: serializeError(error) });
  }
  replyPort.close();
});
