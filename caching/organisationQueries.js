import { getOrganisation } from '../api/organisation';

export const organisationCollection = { name: 'organisation' };

export function createOrganisationQuery(site) {
  return {
    key: 'organisation',
    siteId: site.id,
    collection: organisationCollection,
    fetchPage: async (client) => ({ items: [await getOrganisation(client)], nextCursor: null }),
    matchesRecord: () => true,
    compareRecords: () => 0,
  };
}
