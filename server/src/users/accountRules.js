import {
  canAdministerAccount,
  canAssignSite,
  canEditAccount,
  isSiteMember,
} from '@gatebook/domain/roles';

import { findSiteWithoutAdmin, hasActiveOrganisationAdmin } from '../accounts/userQueries.js';
import { ApiError } from '../http/errors.js';

/** A site's admin sees the members of their sites, and accounts without a site. */
export function isAccountVisible(admin, account) {
  if (admin.isOrganisationAdmin || account.siteIds.length === 0) return true;
  return account.siteIds.some((siteId) => isSiteMember(admin, siteId));
}

export function requireAssignableSites(admin, siteIds) {
  if (!siteIds.every((siteId) => canAssignSite(admin, siteId))) {
    throw new ApiError('site_not_allowed', { field: 'siteIds' });
  }
}

export function requireEditableAccount(admin, account) {
  if (canEditAccount(admin, account)) return;
  if (account.isOrganisationAdmin) throw new ApiError('organisation_admin_required');
  throw new ApiError('account_not_administered', {
    message: 'Only its creator or an organisation admin can change an account that has no site',
  });
}

export function requireAllAccountSites(admin, account, field) {
  if (!canAdministerAccount(admin, account)) {
    throw new ApiError('account_not_administered', { field });
  }
}

/** Checks a request that grants or removes `isOrganisationAdmin`. `account` has the new values. */
export function requireValidFlagChange(admin, account) {
  const field = 'isOrganisationAdmin';
  if (!admin.isOrganisationAdmin) throw new ApiError('organisation_admin_required', { field });
  if (account.isOrganisationAdmin && account.role !== 'admin') {
    const message = 'Only an administrator can be an organisation admin';
    throw new ApiError('invalid_input', { field, message });
  }
}

/** Call it after the write that has changed `previousAccount`. */
export async function requireRemainingAdmins(db, admin, previousAccount) {
  if (previousAccount.role !== 'admin' || !previousAccount.isActive) return;
  if (previousAccount.isOrganisationAdmin && !(await hasActiveOrganisationAdmin(db))) {
    throw new ApiError('last_organisation_admin');
  }
  // An organisation admin can give a site a new admin at any time.
  if (admin.isOrganisationAdmin) return;
  const site = await findSiteWithoutAdmin(db, previousAccount.siteIds);
  if (site) throw new ApiError('last_admin', { message: `${site.name} needs another admin first` });
}
