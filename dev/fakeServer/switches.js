const SERVER_ERROR_BODY = JSON.stringify({
  code: 'internal_error',
  field: null,
  message: 'Something went wrong on the server',
});

/**
 * Returns `switches`, and the middleware `applySwitches` that enforces them. `delayMs` delays every
 * request, `isFailing` answers 500, and `isOffline` drops every request, those in flight included.
 */
export function createSwitches() {
  const openResponses = new Set();
  let isOffline = false;

  function dropOpenRequests() {
    openResponses.forEach((response) => response.destroy());
  }

  const switches = {
    delayMs: 0,
    isFailing: false,
    get isOffline() {
      return isOffline;
    },
    set isOffline(value) {
      isOffline = value;
      if (isOffline) dropOpenRequests();
    },
  };

  function applySwitches(_request, response, next) {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));

    if (isOffline) {
      response.destroy();
    } else if (switches.isFailing) {
      response.writeHead(500, { 'content-type': 'application/json' }).end(SERVER_ERROR_BODY);
    } else if (switches.delayMs > 0) {
      const timer = setTimeout(next, switches.delayMs);
      response.on('close', () => clearTimeout(timer));
    } else {
      next();
    }
  }

  return { switches, applySwitches, dropOpenRequests };
}
