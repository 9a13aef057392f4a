import { createRecordQuery } from './recordQuery';
import { listSiteStatuses } from '../api/siteStatuses';

const siteStatusCollection = { name: 'siteStatuses', isMemoryOnly: true };

/** One record `{id, statuses, loadedAt}` for all the user's sites, cached under `selectedSite`. */
export function createSiteStatusQuery(selectedSite, clock) {
  return createRecordQuery(selectedSite, siteStatusCollection, 'all', async (client, id) => {
    const { items: statuses } = await listSiteStatuses(client);
    return { id, statuses, loadedAt: clock.getTimestamp() };
  });
}
