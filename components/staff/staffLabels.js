import { isSiteMember } from '@gatebook/domain/roles';

import { ROLE_LABELS } from '../../utils/labels';
import { formatCount } from '../../utils/text';

const ROLE_TONES = { guard: 'green', supervisor: 'indigo', admin: 'violet' };

export function getRoleBadge(role) {
  return { label: ROLE_LABELS[role], tone: ROLE_TONES[role] };
}

export function getAccountBadge({ role, isActive }) {
  return isActive ? getRoleBadge(role) : { label: 'Deactivated', tone: 'grey' };
}

/** @param {object[]} adminSites These are listed by name, and the other `siteIds` as a count. */
export function formatAccountSites(account, adminSites) {
  const names = adminSites
    .filter((site) => isSiteMember(account, site.id))
    .map((site) => site.name);
  const otherSiteCount = account.siteIds.length - names.length;
  if (otherSiteCount > 0) names.push(formatCount(otherSiteCount, 'other site'));
  return names.join(', ') || 'No site';
}
