// Much longer than a render on a slow phone, so that rendering does not starve the queue processor.
const THROTTLE_INTERVAL_MS = 3000;

/**
 * Notifies listeners when `cache` or `queue` changes. Each sent action changes both, so while a
 * backlog is being sent, notifications are throttled to one per THROTTLE_INTERVAL_MS. A new, failed
 * or corrected action, and the end of the backlog, notify immediately.
 */
export function createChangeNotifier({ cache, acknowledged, queue }) {
  const listeners = new Set();
  let throttleTimer = null;
  let hasDelayedChange = false;

  function cancelThrottle() {
    clearTimeout(throttleTimer);
    throttleTimer = null;
    hasDelayedChange = false;
  }

  function notifyListeners({ startsThrottle }) {
    cancelThrottle();
    if (listeners.size === 0) return;
    if (startsThrottle) throttleTimer = setTimeout(endThrottle, THROTTLE_INTERVAL_MS);
    listeners.forEach((listener) => listener());
  }

  function endThrottle() {
    throttleTimer = null;
    if (hasDelayedChange) notifyListeners({ startsThrottle: true });
  }

  function handleRecordChange() {
    if (throttleTimer) hasDelayedChange = true;
    else notifyListeners({ startsThrottle: false });
  }

  cache.subscribe(handleRecordChange);
  acknowledged.subscribe(handleRecordChange);
  queue.subscribe(({ actions }, previousState) => {
    const isSendingBacklog = actions.length > 0 && actions.length < previousState.actions.length;
    if (isSendingBacklog && throttleTimer) hasDelayedChange = true;
    else notifyListeners({ startsThrottle: isSendingBacklog });
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      return function unsubscribe() {
        listeners.delete(listener);
        if (listeners.size === 0) cancelThrottle();
      };
    },
  };
}
