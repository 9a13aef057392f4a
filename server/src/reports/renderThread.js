import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

import { reserveMemory } from '../http/memoryBudget.js';

const WORKER_URL = new URL('./worker.js', import.meta.url);
// Under its default limits, V8 lets the heap grow to several times the live data.
const WORKER_RESOURCE_LIMITS = { maxOldGenerationSizeMb: 200, maxYoungGenerationSizeMb: 16 };
const WORKER_RESERVATION = { sizeMb: 250, errorCode: 'exports_busy' };

/** The worker holds its memory until it exits, which can be long before a slow download ends. */
async function startWorker(workerData) {
  const releaseMemory = await reserveMemory(WORKER_RESERVATION);
  try {
    const worker = new Worker(WORKER_URL, { resourceLimits: WORKER_RESOURCE_LIMITS, workerData });
    return worker.once('exit', releaseMemory);
  } catch (error) {
    releaseMemory();
    throw error;
  }
}

/**
 * Yields the chunks of a file. The renderers are synchronous, so a worker thread runs them.
 *
 * @param {string} rendererName A key of RENDERER_LOADERS in worker.js.
 * @param {import('./service.js').Report} report
 * @param {AsyncIterable<{siteIndex: number, rows: object[], fields: object[]}>} [rowBatches] The
 *   renderer gets them as each site's `rows` and the report's `fields`.
 */
export async function* renderInThread(rendererName, report, rowBatches = []) {
  const worker = await startWorker({ rendererName, report });
  const messages = on(worker, 'message', { close: ['exit'] });
  try {
    for await (const batch of rowBatches) worker.postMessage(batch);
    worker.postMessage(null);
    for await (const [chunk] of messages) yield chunk;
  } finally {
    await worker.terminate();
  }
}
