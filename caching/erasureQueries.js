import { createRecordQuery } from './recordQuery';
import { listLateTexts, listMentions } from '../api/erasure';
import { compareDescending } from '../utils/comparators';

const mentionListCollection = { name: 'mentionLists', isMemoryOnly: true };
const lateTextCollection = { name: 'lateTexts', isMemoryOnly: true };

/** One record `{id, mentions}`. It sends no request for an empty `searchText`. */
export function createMentionListQuery(site, searchText) {
  return createRecordQuery(site, mentionListCollection, searchText, async (client, id) => {
    const { items: mentions } = await listMentions(client, searchText);
    return { id, mentions };
  });
}

export function createLateTextListQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: lateTextCollection,
    fetchPage: (client, page) => listLateTexts(client, { siteId: site.id, ...page }),
    matchesRecord: () => true,
    compareRecords: compareDescending((record) => record.queuedAt),
  };
}
