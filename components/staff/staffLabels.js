import { canAdministerAccount, canEditAccount } from '@gatebook/domain/roles';

import { ROLE_LABELS } from '../../utils/labels';
import { formatCount } from '../../utils/text';

const ROLE_TONES = { guard: 'green', supervisor: 'indigo', admin: 'violet' };

export function getRoleBadge(role) {
  return { label: ROLE_LABELS[role], tone: ROLE_TONES[role] };
}

export function getAccountBadge({ role, isActive, isOrganisationAdmin }) {
  if (!isActive) return { label: 'Deactivated', tone: 'grey' };
  return isOrganisationAdmin ? { label: 'Organisation admin', tone: 'violet' } : getRoleBadge(role);
}

/** @param {object[]} knownSites These are listed by name, and the other `siteIds` as a count. */
export function formatSiteNames(siteIds, knownSites) {
  const names = knownSites.filter((site) => siteIds.includes(site.id)).map((site) => site.name);
  const otherSiteCount = siteIds.length - names.length;
  if (otherSiteCount > 0) names.push(formatCount(otherSiteCount, 'other site'));
  return names.join(', ') || 'No site';
}

/** Returns who can make the changes to `account` that `admin` cannot, or else null. */
export function describeAccountRestriction(admin, account) {
  if (canAdministerAccount(admin, account)) return null;
  if (canEditAccount(admin, account)) {
    return "Only an administrator of all this person's sites can change their email, role or password, or deactivate them.";
  }
  return account.isOrganisationAdmin
    ? 'Only another organisation admin can change this account.'
    : 'This account has no site, so only its creator or an organisation admin can change it.';
}
