// Well above the time that a slow phone needs to render, which would otherwise leave none to send.
const THROTTLE_INTERVAL_MS = 3000;

/**
 * Tells screens that the cache or the queue has changed. Each sent action changes both, so while a
 * backlog is being sent, listeners are called once per THROTTLE_INTERVAL_MS. A new, failed or
 * corrected action, and the end of the backlog, are never delayed.
 */
export function createChangeNotifier({ cache, queue }) {
  const listeners = new Set();
  let throttleTimer = null;
  let hasDelayedChange = false;

  function notifyListeners({ startsThrottle }) {
    clearTimeout(throttleTimer);
    throttleTimer = startsThrottle ? setTimeout(endThrottle, THROTTLE_INTERVAL_MS) : null;
    hasDelayedChange = false;
    listeners.forEach((listener) => listener());
  }

  function endThrottle() {
    throttleTimer = null;
    if (hasDelayedChange) notifyListeners({ startsThrottle: true });
  }

  cache.subscribe(() => {
    if (throttleTimer) hasDelayedChange = true;
    else notifyListeners({ startsThrottle: false });
  });

  queue.subscribe(({ actions }, previousState) => {
    const isSendingBacklog = actions.length > 0 && actions.length < previousState.actions.length;
    if (isSendingBacklog && throttleTimer) hasDelayedChange = true;
    else notifyListeners({ startsThrottle: isSendingBacklog });
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
