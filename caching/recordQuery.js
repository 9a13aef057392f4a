/**
 * The query of one record: a list of it alone, which is empty after a 404 or without an `id`.
 *
 * @returns {import('./queryLoader').Query}
 */
export function createRecordQuery(site, collection, id, getRecord) {
  return {
    key: id,
    siteId: site.id,
    collection,
    async fetchPage(client) {
      if (!id) return { items: [], nextCursor: null };
      try {
        return { items: [await getRecord(client, id)], nextCursor: null };
      } catch (error) {
        if (error.status === 404) return { items: [], nextCursor: null };
        throw error;
      }
    },
    matchesRecord: (record) => record.id === id,
    compareRecords: () => 0,
  };
}
