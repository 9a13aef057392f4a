import { selectRecords } from './cacheStore';

const TRIM_THRESHOLD_RECORD_COUNT = 3000;
// It exceeds the age of the oldest booking in the working set.
const MIN_TRIMMED_AGE_MS = 3 * 24 * 60 * 60 * 1000;

/**
 * Bounds the in-memory cache of a device that runs for months. It removes only old records that a
 * restart would also lose, and that no mounted screen shows.
 */
export function createMemoryTrimmer({ cache, clock }) {
  const registrations = new Set();

  return {
    /** Keeps the records that match `query` until the returned function is called. */
    pinQuery(query) {
      const registration = { query };
      registrations.add(registration);
      return () => registrations.delete(registration);
    },

    async trimCollection(siteId, collection) {
      const records = selectRecords(cache.getState(), siteId, collection);
      if (records.size <= TRIM_THRESHOLD_RECORD_COUNT) return;

      const cutoffMs = Date.parse(clock.getTimestamp()) - MIN_TRIMMED_AGE_MS;
      const pinnedQueries = [...registrations]
        .map(({ query }) => query)
        .filter((query) => query.collection === collection);

      function canTrimRecord(record) {
        const { timestamp } = collection.getCachePriority(record);
        return (
          timestamp !== null &&
          Date.parse(timestamp) < cutoffMs &&
          !cache.isRecordPersisted(siteId, collection, record.id) &&
          !pinnedQueries.some((query) => query.matchesRecord(record))
        );
      }

      const trimmedIds = [...records.values()].filter(canTrimRecord).map((record) => record.id);
      await cache.removeRecords(siteId, collection, trimmedIds);
    },
  };
}
