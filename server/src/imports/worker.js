import { parentPort, workerData } from 'node:worker_threads';
import pLimit from 'p-limit';

import { createPool } from '../db/pool.js';
import { ApiError } from '../http/errors.js';
import { runWrite } from '../http/writePath.js';
import { createWriteQueues } from '../http/writeQueues.js';
import { createLogger } from '../logger.js';
import { importRoutes } from './routes.js';

// One import can parse while another waits for the database.
const MAX_RUNNING_COUNT = 2;
const MAX_WAITING_COUNT = 30;
// The other import can block this thread, or hold the site's lock, for seconds.
const CONNECTION_TIMEOUT_MS = 30_000;
const TIMEOUTS = { lockMs: 30_000, statementMs: 45_000, idleTransactionMs: 30_000 };

const { config, queueTimeoutMs } = workerData;
const limitConcurrency = pLimit(MAX_RUNNING_COUNT);
const enqueueWrite = createWriteQueues(TIMEOUTS);
const pool = createPool(config.databaseUrl, createLogger(config.logLevel), {
  max: MAX_RUNNING_COUNT,
  connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  timeouts: TIMEOUTS,
  application_name: 'gatebook_import',
});

/** A message to another thread would lose an error's class and fields. */
function serializeError(error) {
  const { name, message, stack } = error;
  return { ...error, name, message, stack, isApiError: error instanceof ApiError };
}

function enqueueImport(context) {
  if (limitConcurrency.pendingCount >= MAX_WAITING_COUNT) throw new ApiError('imports_busy');
  const route = importRoutes.find(({ operationId }) => operationId === context.operationId);
  const enqueueTime = performance.now();
  return limitConcurrency(() => {
    if (performance.now() - enqueueTime >= queueTimeoutMs) throw new ApiError('imports_busy');
    return runWrite(route, { ...context, db: pool, enqueueWrite });
  });
}

async function createReply(context) {
  try {
    return { result: await enqueueImport(context) };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

parentPort.on('message', async ({ context, replyPort }) => {
  const reply = await createReply(context);
  replyPort.postMessage({ ...reply, heapBytes: process.memoryUsage().heapTotal });
  replyPort.close();
});
