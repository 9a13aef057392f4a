const EMPTY_PAGE = { items: [], nextCursor: null };

const RESPONSE_BODIES = {
  '/roster': EMPTY_PAGE,
  '/visit-suggestions': { hostNames: [], purposes: [], destinations: [] },
  '/watchlist-entries': EMPTY_PAGE,
};

/** The lists of the app's working set that the fake does not implement. */
export function addEmptyListRoutes(app) {
  for (const [path, body] of Object.entries(RESPONSE_BODIES)) {
    app.get(path, (_request, response) => response.json(body));
  }
}
