/**
 * A kind of cached record.
 *
 * @typedef {object} Collection
 * @property {string} name
 * @property {boolean} [isInFeed] `name` is a collection of the server's change feed.
 * @property {boolean} [isSharedWithSite] Every member of the site may read every record, so one
 *   user's pending actions show to the next user of the device.
 * @property {boolean} [spansSites] Every site shows the same records.
 * @property {string} [ownerField] The field with the ID of a record's author, for records outside
 *   the feed that the server can redact. Evicting a site's history keeps only a user's recent ones.
 * @property {string} [dateField] With `ownerField`, the field with a record's date or timestamp.
 * @property {boolean} [isMemoryOnly] Its records are never persisted.
 */

/** @returns {Collection} */
export function defineFeedCollection(name) {
  return { name, isInFeed: true, isSharedWithSite: true };
}

export function getCollectionKey(siteId, collection) {
  return `${collection.spansSites ? 'allSites' : siteId}/${collection.name}`;
}
