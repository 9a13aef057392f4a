import { getSuccessBody } from './fixtures.js';

/** Follows a site's change feed as a device does. `records` is keyed by `collection/id`. */
export async function createFeedClient(user, site) {
  const client = { records: {}, cursor: undefined, userVersion: undefined, pullChanges };

  /** Returns the response's body. */
  async function pullChanges(query) {
    const { cursor, userVersion } = client;
    const page = await getSuccessBody(
      user.get('/sync', { siteId: site.id, cursor, userVersion, ...query })
    );
    if (page.isSnapshot) client.records = {};
    for (const { collection, id, record } of page.changes) {
      if (record) client.records[`${collection}/${id}`] = record;
      else delete client.records[`${collection}/${id}`];
    }
    Object.assign(client, { cursor: page.cursor, userVersion: page.userVersion });
    return page;
  }

  await pullChanges();
  return client;
}
