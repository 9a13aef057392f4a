import { canAdministerAccount, isSiteMember } from '@gatebook/domain/roles';

import { hashPassword } from '../accounts/secrets.js';
import { deleteUserTokens } from '../accounts/tokenQueries.js';
import * as queries from '../accounts/userQueries.js';
import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logSiteWideChange, logUserChange } from '../changeLog/writeTransaction.js';
import { ApiError } from '../http/errors.js';
import { selectAuthoredSiteIds } from './staffQueries.js';

const ACCOUNT_WIDE_FIELDS = ['email', 'password', 'role', 'isActive'];

/** An account belongs to several sites, so each of them gets the audit row. */
export async function recordUserAudit(db, actor, { action, oldValues, newValues }) {
  const siteIds = new Set([...(oldValues?.siteIds ?? []), ...(newValues?.siteIds ?? [])]);
  for (const siteId of siteIds.size > 0 ? siteIds : [null]) {
    await recordAudit(db, actor, {
      recordType: 'user',
      action,
      oldValues: oldValues && { ...oldValues, siteId },
      newValues: newValues && { ...newValues, siteId },
    });
  }
  logUserChange(db, (oldValues ?? newValues).id);
}

async function logNameChange(db, userId) {
  for (const siteId of await selectAuthoredSiteIds(db, userId)) logSiteWideChange(db, siteId);
}

async function revokeTokens(db, userId) {
  await deleteUserTokens(db, userId);
  await queries.markTokensRevoked(db, userId);
}

function requireOwnSites(admin, siteIds) {
  if (!siteIds.every((siteId) => isSiteMember(admin, siteId))) {
    throw new ApiError('site_not_allowed', { field: 'siteIds' });
  }
}

function requireAllAccountSites(admin, account, field) {
  if (!canAdministerAccount(admin, account)) {
    throw new ApiError('account_not_administered', { field });
  }
}

async function requireRemainingAdmin(db, previousAccount) {
  if (previousAccount.role !== 'admin') return;
  const site = await queries.findSiteWithoutAdmin(db, previousAccount.siteIds);
  if (site) throw new ApiError('last_admin', { message: `${site.name} needs another admin first` });
}

/** Memberships of sites that `admin` does not administer stay as they are. */
function mergeSiteIds(admin, account, requestedSiteIds) {
  const addedSiteIds = requestedSiteIds.filter((siteId) => !isSiteMember(account, siteId));
  requireOwnSites(admin, addedSiteIds);
  const otherSiteIds = account.siteIds.filter((siteId) => !isSiteMember(admin, siteId));
  return [...new Set([...otherSiteIds, ...requestedSiteIds])].sort();
}

/** An admin sees the members of their sites, and accounts without a site. */
export async function getUser(db, admin, id) {
  const account = await queries.findUser(db, id);
  const isVisible =
    account?.siteIds.length === 0 || account?.siteIds.some((siteId) => isSiteMember(admin, siteId));
  if (!isVisible) throw new ApiError('not_found');
  return account;
}

export async function addPasswordHash(fields) {
  return { ...fields, passwordHash: fields.password && (await hashPassword(fields.password)) };
}

export async function createUser(db, admin, id, { password, passwordHash, ...fields }) {
  const account = { ...fields, id };
  requireOwnSites(admin, account.siteIds);
  await queries.insertUser(db, account, passwordHash);
  await queries.insertMemberships(db, account.id, account.siteIds);
  await recordUserAudit(db, admin, { action: 'create', newValues: account });
}

export async function updateUser(db, admin, id, edit) {
  const account = await getUser(db, admin, id);
  const changes = await checkEdit(db, account, edit);
  const accountWideField = ACCOUNT_WIDE_FIELDS.find(
    (field) => field in changes && changes[field] !== account[field]
  );
  if (accountWideField) requireAllAccountSites(admin, account, accountWideField);

  const { password, passwordHash, siteIds = account.siteIds, ...fields } = changes;
  const updated = { ...account, ...fields, siteIds: mergeSiteIds(admin, account, siteIds) };
  // An active admin without a site could create one and so regain access.
  const losesLastSite = account.siteIds.length > 0 && updated.siteIds.length === 0;
  if (updated.role === 'admin' && losesLastSite) updated.isActive = false;

  await queries.updateUserRow(db, updated);
  await queries.replaceMemberships(db, id, updated.siteIds);
  await requireRemainingAdmin(db, account);
  if (password) await queries.updatePasswordHash(db, id, passwordHash);
  if (password || !updated.isActive) await revokeTokens(db, id);
  if (updated.displayName !== account.displayName) await logNameChange(db, id);

  const action = password ? 'reset_password' : 'update';
  await recordUserAudit(db, admin, { action, oldValues: account, newValues: updated });
}

/** An account that has signed in is deactivated instead: a device can still hold its records. */
export async function deleteUser(db, admin, id) {
  const account = await getUser(db, admin, id);
  requireAllAccountSites(admin, account);

  const isDeleted = id !== admin.id && (await queries.deleteUnusedUser(db, id));
  if (!isDeleted) {
    await updateUser(db, admin, id, { isActive: false });
    return;
  }
  await requireRemainingAdmin(db, account);
  await recordUserAudit(db, admin, { action: 'delete', oldValues: account });
}
