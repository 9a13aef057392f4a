const MIN_PULL_INTERVAL_MS = 1000;
// Short enough that a mark is on the other screens within a second.
const ROLL_CALL_PULL_INTERVAL_MS = 250;
const MAX_BACKOFF_MS = 15_000;

/**
 * Keeps one pull open while the app is in the foreground. The first pull, and a retry, do not wait
 * for a change.
 *
 * @param {(options: {isLongPoll, isRetry, signal}) => Promise<void>} options.runPull
 * @param {() => boolean} options.isInForeground
 * @param {() => boolean} options.hasOpenRollCall
 */
export function createPullScheduler({ runPull, isInForeground, hasOpenRollCall }) {
  let isStarted = false;
  let activePull = null;
  let nextPullTimer;
  let failureCount = 0;

  function cancelPull() {
    clearTimeout(nextPullTimer);
    activePull?.controller.abort();
    activePull = null;
  }

  function schedulePull(delayMs) {
    cancelPull();
    nextPullTimer = setTimeout(() => isInForeground() && startPull(failureCount === 0), delayMs);
  }

  function scheduleRetry() {
    failureCount += 1;
    schedulePull(Math.min(MIN_PULL_INTERVAL_MS * 2 ** failureCount, MAX_BACKOFF_MS));
  }

  async function completePull(isLongPoll, signal) {
    const startTime = performance.now();
    const [{ status }] = await Promise.allSettled([
      runPull({ isLongPoll, isRetry: failureCount > 0, signal }),
    ]);
    if (signal.aborted) {
      await activePull?.promise;
    } else if (status === 'rejected') {
      scheduleRetry();
    } else {
      failureCount = 0;
      const intervalMs = hasOpenRollCall() ? ROLL_CALL_PULL_INTERVAL_MS : MIN_PULL_INTERVAL_MS;
      schedulePull(intervalMs - (performance.now() - startTime));
    }
  }

  function startPull(isLongPoll) {
    cancelPull();
    if (!isStarted) return undefined;
    const controller = new AbortController();
    activePull = { controller, isLongPoll, promise: completePull(isLongPoll, controller.signal) };
    return activePull.promise;
  }

  return {
    /** Replaces the open pull. Resolves when a pull that started after this call has ended. */
    pullNow: async () => startPull(false),

    /** Call it when any request finds that the server's reachability has changed. */
    handleReachability(isOnline) {
      if (!isStarted || activePull?.isLongPoll === false) return;
      if (!isOnline) scheduleRetry();
      else if (failureCount > 0) startPull(false);
    },

    startScheduler() {
      isStarted = true;
    },

    stopScheduler() {
      isStarted = false;
      cancelPull();
    },
  };
}
