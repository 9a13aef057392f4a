import { FEATURES } from './features';
import { listSiteItems } from '../../dev/localServer/apiSession';

const AUDIT_PAGE_SIZE = 30;

/**
 * Read through the list endpoints, which share no state with the change feed.
 *
 * @typedef {object} ServerState
 * @property {Record<string, object[]>} records All of the site's, by collection name.
 * @property {object[]} reviewItems
 * @property {object[]} auditEntries Those of the current sequence.
 */

export async function fetchLastAuditEntryId({ supervisor }) {
  const [{ id }] = await listSiteItems(supervisor, '/audit-entries', { limit: 1 });
  return id;
}

async function fetchNewAuditEntries({ site, supervisor, lastAuditEntryId }) {
  const entries = [];
  let cursor;
  let endIndex;
  do {
    const params = { siteId: site.id, limit: AUDIT_PAGE_SIZE, cursor };
    const page = await supervisor.get('/audit-entries', { params });
    entries.push(...page.items);
    cursor = page.nextCursor;
    endIndex = entries.findIndex((entry) => entry.id === lastAuditEntryId);
  } while (cursor && endIndex < 0);
  return endIndex < 0 ? entries : entries.slice(0, endIndex);
}

/** @returns {Promise<ServerState>} */
export async function fetchServerState(simulatedSite) {
  const { supervisor } = simulatedSite;
  const records = {};
  for (const { collection } of FEATURES.flatMap((feature) => feature.collections ?? [])) {
    records[collection.name] = await listSiteItems(supervisor, `/${collection.name}`);
  }
  for (const feature of FEATURES) {
    Object.assign(records, await feature.fetchRecords?.(simulatedSite));
  }
  return {
    records,
    reviewItems: await listSiteItems(supervisor, '/review-items'),
    auditEntries: await fetchNewAuditEntries(simulatedSite),
  };
}
