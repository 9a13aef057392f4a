import { defineFeedCollection } from './collections';
import { listNotes } from '../api/siteLog';
import { compareDescending } from '../utils/comparators';

export const siteNoteCollection = defineFeedCollection('site-notes');

/** What each user has read. A marker's `id` is its user's. */
export const siteLogMarkerCollection = defineFeedCollection('site-log-markers');

export function createSiteNotesQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: siteNoteCollection,
    fetchPage: (client, page) => listNotes(client, { siteId: site.id, ...page }),
    matchesRecord: () => true,
    compareRecords: compareDescending((note) => note.createdAt),
  };
}

export function createSiteLogMarkerQuery(site, userId) {
  return {
    siteId: site.id,
    collection: siteLogMarkerCollection,
    matchesRecord: (marker) => marker.id === userId,
    compareRecords: () => 0,
  };
}
