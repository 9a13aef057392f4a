const RESULT_TIMEOUT_MS = 2000;

/** The promises of the callers that wait for an ActionResult, by action ID. */
export function createResultWaiter() {
  const waiterByActionId = new Map();

  function resolveWaiter(actionId, result) {
    const waiter = waiterByActionId.get(actionId);
    if (!waiter) return;
    waiterByActionId.delete(actionId);
    clearTimeout(waiter.timer);
    waiter.resolve(result);
  }

  function resolveAllWaiters(result) {
    for (const actionId of [...waiterByActionId.keys()]) resolveWaiter(actionId, result);
  }

  /** Resolves with `{status: 'queued'}` unless it is resolved within RESULT_TIMEOUT_MS. */
  function waitForResult(actionId) {
    return new Promise((resolve) => {
      const handleTimeout = () => resolveWaiter(actionId, { status: 'queued' });
      const timer = setTimeout(handleTimeout, RESULT_TIMEOUT_MS);
      waiterByActionId.set(actionId, { resolve, timer });
    });
  }

  return {
    waitForResult,
    hasWaiter: (actionId) => waiterByActionId.has(actionId),
    resolveWaiter,
    resolveAllWaiters,
  };
}
