import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

const WORKER_URL = new URL('./worker.js', import.meta.url);
// Under its default limits, V8 lets the heap grow to several times the live data.
const WORKER_RESOURCE_LIMITS = { maxOldGenerationSizeMb: 200, maxYoungGenerationSizeMb: 16 };
// A third thread with a file of the maximum size would take the process over 1 GB.
const MAX_THREAD_COUNT = 2;

const limitThreads = pLimit(MAX_THREAD_COUNT);

/** Waits until a thread may start, and resolves with the function that releases the permit. */
function acquireThreadPermit() {
  return new Promise((resolve) => {
    limitThreads(() => new Promise((releasePermit) => resolve(releasePermit)));
  });
}

async function* runWorker(workerData, rowBatches) {
  const worker = new Worker(WORKER_URL, {
    resourceLimits: WORKER_RESOURCE_LIMITS,
    workerData,
  });
  const messages = on(worker, 'message', { close: ['exit'] });
  try {
    for await (const batch of rowBatches) worker.postMessage(batch);
    worker.postMessage(null);
    for await (const [chunk] of messages) yield chunk;
  } finally {
    await worker.terminate();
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
  const releasePermit = await acquireThreadPermit();
  try {
    yield* runWorker({ rendererName, report }, rowBatches);
  } finally {
    releasePermit();
  }
}
