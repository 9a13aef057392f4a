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
  if (user.isOrganisationAdmin) return true;
  return hasRole(user, 'supervisor') && user.siteIds.length > 0;
}

export function canAssignSite(admin, siteId) {
  return admin.isOrganisationAdmin || isSiteMember(admin, siteId);
}

/** Whether `admin` may change the name, phone, employee number and sites of `account`. */
export function canEditAccount(admin, account) {
  if (admin.isOrganisationAdmin || admin.id === account.id) return true;
  if (account.isOrganisationAdmin) return false;
  // Whoever sets this account's password has access to the sites that it is given later.
  if (account.siteIds.length === 0) return account.createdBy === admin.id;
  return account.siteIds.some((siteId) => isSiteMember(admin, siteId));
}

/** Whether `admin` may also change the fields that apply at every site of `account`. */
export function canAdministerAccount(admin, account) {
  return canEditAccount(admin, account) && account.siteIds.every((id) => canAssignSite(admin, id));
}
