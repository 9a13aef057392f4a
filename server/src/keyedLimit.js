import pLimit from 'p-limit';

export class QueueTimeoutError extends Error {
  name = 'QueueTimeoutError';
}

/**
 * Returns `runTask(key, task)`, which runs at most `concurrency` tasks per key at a time. A task
 * that leaves the queue after more than `queueTimeoutMs` is skipped with a QueueTimeoutError.
 */
export function createKeyedLimit({ concurrency, queueTimeoutMs = Infinity }) {
  const queuesByKey = new Map();

  return async function runTask(key, task) {
    const queue = queuesByKey.get(key) ?? { limitConcurrency: pLimit(concurrency), taskCount: 0 };
    queuesByKey.set(key, queue);
    queue.taskCount += 1;
    const deadline = performance.now() + queueTimeoutMs;
    try {
      return await queue.limitConcurrency(() => {
        if (performance.now() <= deadline) return task();
        throw new QueueTimeoutError(`Key "${key}" exceeded queueTimeoutMs: ${queueTimeoutMs}`);
      });
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queuesByKey.delete(key);
    }
  };
}
