import { normalizeSearchText } from '@gatebook/domain/search';

import { createRecordQuery } from './recordQuery';
import { siteStaffCollection } from './rollCallQueries';
import { fetchAllPages } from '../api/pagination';
import { getUser, listUsers } from '../api/users';
import { compareAscending } from '../utils/comparators';
import { memoizeByIdentity } from '../utils/memoize';

const getSortName = memoizeByIdentity((account) => normalizeSearchText(account.displayName));

export const staffCollection = { name: 'users' };

/** The staff of all the admin's sites, loaded whole so that the device can search them. */
export function createStaffListQuery(site) {
  return {
    key: 'all',
    siteId: site.id,
    collection: staffCollection,
    fetchPage: (client) => fetchAllPages((page) => listUsers(client, page)),
    matchesRecord: () => true,
    compareRecords: compareAscending(getSortName),
  };
}

export function createStaffMemberQuery(site, userId) {
  return createRecordQuery(site, staffCollection, userId, getUser);
}

/** The site's staff in the change feed, except the user with the optional `userId`. */
export function createColleaguesQuery(site, userId) {
  return {
    siteId: site.id,
    collection: siteStaffCollection,
    matchesRecord: (colleague) => colleague.id !== userId,
    compareRecords: compareAscending(getSortName),
  };
}
