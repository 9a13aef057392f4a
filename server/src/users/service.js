import { canAssignSite, isSiteMember } from '@gatebook/domain/roles';

import { hashPassword } from '../accounts/secrets.js';
import { deleteUserTokens } from '../accounts/tokenQueries.js';
import * as queries from '../accounts/userQueries.js';
import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logSiteWideChange, logUserChange } from '../changeLog/writeTransaction.js';
import { ApiError } from '../http/errors.js';
import * as rules from './accountRules.js';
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

/** Memberships of sites that `admin` does not administer stay as they are. */
function mergeSiteIds(admin, account, requestedSiteIds) {
  const addedSiteIds = requestedSiteIds.filter((siteId) => !isSiteMember(account, siteId));
  rules.requireAssignableSites(admin, addedSiteIds);
  const otherSiteIds = account.siteIds.filter((siteId) => !canAssignSite(admin, siteId));
  return [...new Set([...otherSiteIds, ...requestedSiteIds])].sort();
}

export async function getUser(db, admin, id) {
  const account = await queries.findUser(db, id);
  if (!account || !rules.isAccountVisible(admin, account)) throw new ApiError('not_found');
  return account;
}

export async function addPasswordHash(fields) {
  return { ...fields, passwordHash: fields.password && (await hashPassword(fields.password)) };
}

export async function createUser(db, admin, id, { password, passwordHash, ...fields }) {
  const account = { ...fields, id };
  rules.requireAssignableSites(admin, account.siteIds);
  if (account.isOrganisationAdmin) rules.requireValidFlagChange(admin, account);
  await queries.insertUser(db, { ...account, createdBy: admin.id }, passwordHash);
  await queries.insertMemberships(db, account.id, account.siteIds);
  await recordUserAudit(db, admin, { action: 'create', newValues: account });
}

/** Returns `account` with `changes` and their consequences. Throws unless `admin` may make them. */
function applyAccountChanges(admin, account, changes) {
  const accountWideField = ACCOUNT_WIDE_FIELDS.find(
    (field) => field in changes && changes[field] !== account[field]
  );
  if (accountWideField) rules.requireAllAccountSites(admin, account, accountWideField);

  const { password, passwordHash, isPasswordTemporary, siteIds, ...fields } = changes;
  if (isPasswordTemporary !== undefined && !password) {
    throw new ApiError('invalid_input', { field: 'password', message: 'Enter a password' });
  }
  const updated = { ...account, ...fields };
  if (siteIds) updated.siteIds = mergeSiteIds(admin, account, siteIds);
  if (password) updated.isPasswordTemporary = isPasswordTemporary ?? false;

  if (updated.isOrganisationAdmin !== account.isOrganisationAdmin) {
    rules.requireValidFlagChange(admin, updated);
  }
  if (updated.role !== 'admin') updated.isOrganisationAdmin = false;

  // An active admin without a site could create one and so regain access.
  const isSiteAdmin = updated.role === 'admin' && !updated.isOrganisationAdmin;
  const losesLastSite = account.siteIds.length > 0 && updated.siteIds.length === 0;
  if (isSiteAdmin && losesLastSite) updated.isActive = false;
  return updated;
}

export async function updateUser(db, admin, id, edit) {
  const account = await getUser(db, admin, id);
  rules.requireEditableAccount(admin, account);
  const updated = applyAccountChanges(admin, account, await checkEdit(db, account, edit));
  const { passwordHash } = edit;

  await queries.updateUserRow(db, updated);
  await queries.replaceMemberships(db, id, updated.siteIds);
  await rules.requireRemainingAdmins(db, admin, account);
  if (passwordHash) await queries.updatePasswordHash(db, id, { ...updated, passwordHash });
  // A deactivated user's tokens do not authenticate. They are stored until a reactivation, so that
  // the 401 can name its cause.
  const isReactivated = updated.isActive && !account.isActive;
  if (passwordHash || isReactivated) await revokeTokens(db, id);
  if (updated.displayName !== account.displayName) await logNameChange(db, id);

  const action = passwordHash ? 'reset_password' : 'update';
  await recordUserAudit(db, admin, { action, oldValues: account, newValues: updated });
}

/** An account that has signed in is deactivated instead: a device can still hold its records. */
export async function deleteUser(db, admin, id) {
  const account = await getUser(db, admin, id);
  rules.requireEditableAccount(admin, account);
  rules.requireAllAccountSites(admin, account);

  const isDeleted = id !== admin.id && (await queries.deleteUnusedUser(db, id));
  if (!isDeleted) {
    await updateUser(db, admin, id, { isActive: false });
    return;
  }
  await rules.requireRemainingAdmins(db, admin, account);
  await recordUserAudit(db, admin, { action: 'delete', oldValues: account });
}
