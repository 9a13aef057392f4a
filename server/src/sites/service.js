import { isNameTaken } from '@gatebook/domain/names';
import { hasRole, isSiteMember } from '@gatebook/domain/roles';

import { detachSiteAuditRows } from '../audit/deletedSiteRows.js';
import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logSiteWideChange, logUserChange } from '../changeLog/writeTransaction.js';
import { isForeignKeyViolation } from '../db/errors.js';
import { requireRole } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { insertMemberships } from '../accounts/userQueries.js';
import { archiveSiteSchedules } from '../patrolSchedules/service.js';
import { archiveSiteStaffingRules } from '../staffingRules/queries.js';
import {
  clearLinkFailures,
  deleteSiteRow,
  deleteSystemAlerts,
  findSite,
  insertSite,
  isDatabaseTimezone,
  lockSite,
  selectMemberIds,
  selectSiteNames,
  updateSiteRow,
} from './queries.js';

const ADMIN_FIELDS = ['name', 'timezone'];

function requireOwnSite(user, site) {
  if (!site || !isSiteMember(user, site.id)) throw new ApiError('not_found');
  return site;
}

/** The URL's user information, path and query can all hold credentials. */
function getAuditValues({ accessControlRef, ...site }) {
  const accessControlOrigin = accessControlRef ? new URL(accessControlRef).origin : null;
  return { ...site, siteId: site.id, accessControlOrigin };
}

async function logMemberChanges(db, siteId) {
  for (const userId of await selectMemberIds(db, siteId)) logUserChange(db, userId);
}

/** Only supervisors read the access-control link. */
export function redactSite(user, site) {
  const { accessControlRef, accessControlEvents, ...publicFields } = site;
  return hasRole(user, 'supervisor') ? site : publicFields;
}

export async function getSite(db, user, id) {
  return redactSite(user, requireOwnSite(user, await findSite(db, id)));
}

/** Reports format times in SQL, and PostgreSQL lacks some names that Intl accepts, such as PST. */
async function requireDatabaseTimezone(db, timezone) {
  if (await isDatabaseTimezone(db, timezone)) return;
  throw new ApiError('invalid_input', {
    field: 'timezone',
    message: 'The server does not know this timezone. Choose a nearby city.',
  });
}

/** The route holds `lockAccounts`. */
async function requireUniqueName(db, site) {
  if (isNameTaken(site, await selectSiteNames(db))) throw new ApiError('site_name_in_use');
}

export async function createSite(db, user, id, fields) {
  await requireDatabaseTimezone(db, fields.timezone);
  const site = { ...fields, id };
  await requireUniqueName(db, site);
  await insertSite(db, site);
  await insertMemberships(db, user.id, [site.id]);
  logSiteWideChange(db, id);
  logUserChange(db, user.id);
  await recordAudit(db, user, {
    recordType: 'site',
    action: 'create',
    newValues: getAuditValues(site),
  });
}

export async function updateSite(db, user, id, edit) {
  const site = requireOwnSite(user, await lockSite(db, id));
  const changes = await checkEdit(db, site, edit);
  const updatedSite = { ...site, ...changes };
  if (ADMIN_FIELDS.some((field) => updatedSite[field] !== site[field])) requireRole(user, 'admin');
  if (updatedSite.timezone !== site.timezone) {
    await requireDatabaseTimezone(db, changes.timezone);
    await archiveSiteSchedules(db, id);
    await archiveSiteStaffingRules(db, id);
    // The working set's interval depends on the timezone.
    logSiteWideChange(db, id);
  }
  if (updatedSite.name !== site.name) await requireUniqueName(db, updatedSite);
  await updateSiteRow(db, updatedSite);
  const isUrlChanged = updatedSite.accessControlRef !== site.accessControlRef;
  if (isUrlChanged) await clearLinkFailures(db, id);
  await logMemberChanges(db, id);
  await recordAudit(db, user, {
    recordType: 'site',
    action: 'update',
    oldValues: getAuditValues(site),
    newValues: {
      ...getAuditValues(updatedSite),
      // Shows a change of the URL that keeps its origin.
      ...(isUrlChanged && { accessControlUrlChanged: true }),
    },
  });
}

/** Settings cascade with the site. The foreign keys of operational records prevent the delete. */
export async function deleteSite(db, user, id) {
  const site = requireOwnSite(user, await lockSite(db, id));
  await logMemberChanges(db, id);
  try {
    await deleteSystemAlerts(db, id);
    await deleteSiteRow(db, id);
  } catch (error) {
    throw isForeignKeyViolation(error) ? new ApiError('site_has_records') : error;
  }
  await recordAudit(db, user, {
    recordType: 'site',
    action: 'delete',
    oldValues: getAuditValues(site),
  });
  await detachSiteAuditRows(db, id);
}
