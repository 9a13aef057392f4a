/** In ascending order: each role has all permissions of the previous one. */
export const ROLES = ['guard', 'supervisor', 'admin'];

export const NOT_SITE_MEMBER_MESSAGE = 'You are not assigned to this site';

export function hasRole(user, minimumRole) {
  if (!ROLES.includes(minimumRole)) throw new Error(`Unknown minimumRole: "${minimumRole}"`);
  return ROLES.indexOf(user.role) >= ROLES.indexOf(minimumRole);
}

export function isSiteMember(user, siteId) {
  return user.siteIds.includes(siteId);
}

/** The one exception to site membership. It applies to daily reports and exports. */
export function canReadAllSites(user) {
  return hasRole(user, 'supervisor') && user.siteIds.length > 0;
}

/** Requires `admin` in all of `account.siteIds`, since a change applies at each of those sites. */
export function canAdministerAccount(admin, account) {
  return account.siteIds.every((siteId) => isSiteMember(admin, siteId));
}
