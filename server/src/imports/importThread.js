import { Worker } from 'node:worker_threads';

import { ApiError } from '../http/errors.js';
import { reserveMemory } from '../http/memoryBudget.js';

const WORKER_URL = new URL('./worker.js', import.meta.url);
// Leaves an import time to run within a proxy's read timeout of 60 s.
const QUEUE_TIMEOUT_MS = 30_000;
// By default, V8 lets a heap grow to several times its live data.
const WORKER_RESOURCE_LIMITS = { maxOldGenerationSizeMb: 400, maxYoungGenerationSizeMb: 16 };
const WORKER_RESERVATION = { sizeMb: 250, errorCode: 'imports_busy' };
// An idle thread has no reservation, so a larger one is stopped.
const MAX_IDLE_HEAP_BYTES = 100_000_000;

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
  let heapBytes = 0;
  let importCount = 0;
  let reservationPromise;

  function startWorker() {
    const workerData = { config, queueTimeoutMs };
    const newWorker = new Worker(WORKER_URL, {
      resourceLimits: WORKER_RESOURCE_LIMITS,
      workerData,
    });
    return newWorker
      .on('error', (error) => logger.error({ err: error }, 'Import thread failed'))
      .on('exit', () => {
        if (worker === newWorker) worker = null;
      });
  }

  async function stopThread() {
    const exitPromise = worker?.terminate();
    worker = null;
    await exitPromise;
  }

  /** Calls `runWrite` in the thread, which adds its own `db` to `context`. */
  async function postImport(context) {
    worker ??= startWorker();
    const { port1: port, port2: replyPort } = new MessageChannel();
    worker.postMessage({ context, replyPort }, [replyPort]);
    const reply = await new Promise((resolve, reject) => {
      port.once('message', resolve);
      port.once('close', () => reject(new Error('The import thread exited without a reply')));
    });
    heapBytes = reply.heapBytes;
    if (reply.error) throw deserializeError(reply.error);
    return reply.result;
  }

  async function releaseThreadMemory(releaseMemory) {
    if (heapBytes > MAX_IDLE_HEAP_BYTES) await stopThread();
    releaseMemory();
  }

  /** Imports that overlap share the thread's reservation. */
  async function runImport(context) {
    if (importCount === 0) reservationPromise = reserveMemory(WORKER_RESERVATION);
    importCount += 1;
    let releaseMemory;
    try {
      releaseMemory = await reservationPromise;
      return await postImport(context);
    } finally {
      importCount -= 1;
      if (importCount === 0 && releaseMemory) await releaseThreadMemory(releaseMemory);
    }
  }

  return { runImport, stopThread };
}
