/**
 * @param {import('./schema').NewWatchlistEntry} entry
 * @returns {Promise<import('./schema').WatchlistEntry>}
 */
export async function createWatchlistEntry(client, entry) {
  const { data } = await client.post('/watchlist-entries', entry);
  return data;
}

/**
 * @param {import('./schema').WatchlistEntryChanges} changes
 * @returns {Promise<import('./schema').WatchlistEntry>}
 */
export async function updateWatchlistEntry(client, id, changes) {
  const { data } = await client.patch(`/watchlist-entries/${id}`, changes);
  return data;
}

export async function deleteWatchlistEntry(client, id) {
  await client.delete(`/watchlist-entries/${id}`);
}

/**
 * @param {import('./schema').operations['listWatchlistMatches']['parameters']['query']} params
 * @returns {Promise<import('./schema').WatchlistMatchPage>}
 */
export async function listWatchlistMatches(client, params) {
  const { data } = await client.get('/watchlist-matches', { params });
  return data;
}

/** @returns {Promise<import('./schema').WatchlistMatch>} */
export async function getWatchlistMatch(client, id) {
  const { data } = await client.get(`/watchlist-matches/${id}`);
  return data;
}

/**
 * @param {import('./schema').WatchlistRefusal} denial
 * @returns {Promise<import('./schema').WatchlistMatch>}
 */
export async function createWatchlistRefusal(client, denial, requestOptions) {
  const { data } = await client.post('/watchlist-matches', denial, requestOptions);
  return data;
}
