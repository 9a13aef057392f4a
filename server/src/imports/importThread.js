import { Worker } from 'node:worker_threads';

import { ApiError } from '../http/errors.js';

const WORKER_URL = new URL('./worker.js', import.meta.url);
// Leaves an import time to run within a proxy's read timeout of 60 s.
const QUEUE_TIMEOUT_MS = 30_000;

/** Reverses `serializeError` of the worker. */
function deserializeError({ isApiError, ...fields }) {
  return isApiError ? new ApiError(fields.code, fields) : Object.assign(new Error(), fields);
}

/**
 * Runs imports in a worker thread, since parsing and comparing the rows of a large file would block
 * every other request for over a second. The thread starts with the first import.
 */
export function createImportThread(config, logger, queueTimeoutMs = QUEUE_TIMEOUT_MS) {
  let worker = null;

  function startWorker() {
    return new Worker(WORKER_URL, { workerData: { config, queueTimeoutMs } })
      .on('error', (error) => logger.error({ err: error }, 'Import thread failed'))
      .on('exit', () => (worker = null));
  }

  /** Calls `runWrite` in the thread, which adds its own `db` to `context`. */
  async function runImport(context) {
    worker ??= startWorker();
    const { port1: port, port2: replyPort } = new MessageChannel();
    worker.postMessage({ context, replyPort }, [replyPort]);
    const reply = await new Promise((resolve, reject) => {
      port.once('message', resolve);
      port.once('close', () => reject(new Error('The import thread exited without a reply')));
    });
    if (reply.error) throw deserializeError(reply.error);
    return reply.result;
  }

  return { runImport, stopThread: () => worker?.terminate() };
}
