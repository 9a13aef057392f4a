import { fetchAllPages } from '../../api/pagination';
import { listUsers } from '../../api/users';
import { formatCount } from '../../utils/text';

const MAX_LISTED_NAME_COUNT = 5;

function formatNames(accounts) {
  const names = accounts.slice(0, MAX_LISTED_NAME_COUNT).map((account) => account.displayName);
  const otherCount = accounts.length - names.length;
  return names.join(', ') + (otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : '');
}

/** Resolves with the confirmation message, which names the active members of the site. */
export async function fetchSiteDeletionMessage(client, siteId) {
  const { items } = await fetchAllPages((page) => listUsers(client, { ...page, siteId }));
  const members = items.filter((account) => account.isActive);
  const singleSiteCount = members.filter((account) => account.siteIds.length === 1).length;
  return [
    `${formatNames(members)} will lose this site.`,
    singleSiteCount > 0 &&
      `That leaves ${formatCount(singleSiteCount, 'person', 'people')} with no site.`,
    'Its settings are deleted with it. A site that has records cannot be deleted.',
  ]
    .filter(Boolean)
    .join(' ');
}
