import { getErrorMessage } from '../../utils/errors';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/**
 * @typedef {object} ActionResult
 * @property {'sent' | 'rejected' | 'queued'} status A `queued` action is sent or retried later.
 * @property {?object} [record] Set when `sent`. It is null when the response has no record.
 * @property {Error} [error] Set when `rejected`.
 */

/**
 * Sends actions one at a time, in order, and retries without limit.
 *
 * @param options.queue The queue store.
 * @param {() => object | undefined} options.getNextAction
 * @param {(action, requestOptions) => Promise<object | void>} options.sendRequest Resolves with the
 *   record, if the response has one.
 * @param {(action, response: {record, siteVersion}) => Promise<void>} options.cacheResponse
 * @param {(action, result: ActionResult) => unknown} options.onResult Called after each attempt.
 *   After a failure, the next action waits for it.
 * @param {(action, error) => void} [options.onWriteLimit] Replaces the backoff after the author has
 *   reached the write limit. `getNextAction` must then skip their actions.
 * @param {number} [options.maxBackoffMs]
 */
export function createQueueProcessor({
  queue,
  getNextAction,
  sendRequest,
  cacheResponse,
  onResult,
  onWriteLimit,
  maxBackoffMs = MAX_BACKOFF_MS,
}) {
  let activeRun = null;
  let isRunRequested = false;
  let isStarted = false;
  let failureCount = 0;
  let backoffTimer;

  async function recordFailure(action, error) {
    await queue.updateAction(action.id, {
      attempts: action.attempts + 1,
      lastError: {
        code: error.code,
        field: error.field,
        message: getErrorMessage(error),
        conflict: error.conflict,
      },
      ...(error.isRejection && { status: 'rejected' }),
    });
    await onResult(
      action,
      error.isRejection ? { status: 'rejected', error } : { status: 'queued' }
    );
  }

  /** Throws when the action must be retried after a backoff. */
  async function sendAction(action) {
    try {
      let siteVersion;
      const requestOptions = {
        headers: { 'Idempotency-Key': action.id },
        onSiteVersion: (version) => (siteVersion = version),
      };
      const record = (await sendRequest(action, requestOptions)) ?? null;
      // In this order, the record is always in the cache or the queue, whenever the app is killed.
      await cacheResponse(action, { record, siteVersion });
      await queue.removeActions([action]);
      onResult(action, { status: 'sent', record });
    } catch (error) {
      await recordFailure(action, error);
      if (error.isWriteLimitReached && onWriteLimit) {
        onWriteLimit(action, error);
        return;
      }
      // A 401 has removed the author's token, which pauses only that user's actions.
      if (!error.isRejection && error.status !== 401) throw error;
    }
  }

  async function sendAllActions() {
    clearTimeout(backoffTimer);
    try {
      for (let action = getNextAction(); action && isStarted; action = getNextAction()) {
        await sendAction(action);
        failureCount = 0;
      }
      failureCount = 0;
    } catch {
      const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, maxBackoffMs);
      failureCount += 1;
      if (isStarted) backoffTimer = setTimeout(processQueue, backoffMs);
    }
  }

  async function runWhileRequested() {
    while (isRunRequested) {
      isRunRequested = false;
      await sendAllActions();
    }
    activeRun = null;
  }

  /** Resolves when nothing more can be sent now. Never rejects. */
  function processQueue() {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  return {
    processQueue,
    isInBackoff: () => failureCount > 0,
    startProcessor() {
      isStarted = true;
    },
    stopProcessor() {
      isStarted = false;
      clearTimeout(backoffTimer);
    },
  };
}
