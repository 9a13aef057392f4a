import { hasRole } from '@gatebook/domain/roles';

import { SYSTEM_ACTOR } from '../audit/recordAudit.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { resolveDateRange } from '../sites/dateRange.js';
import { selectAuditEntries, selectStaffAndSiteNames } from './queries.js';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

function listReferencedIds({ oldValues, newValues }) {
  return JSON.stringify([oldValues, newValues]).match(UUID_PATTERN) ?? [];
}

/** Omits the fields of an account that only admins read. */
function redactAccountEntry(user, entry) {
  if (entry.recordType !== 'user' || hasRole(user, 'admin')) return entry;
  const omitPrivateFields = ({ email, employeeNumber, ...values }) => values;
  return {
    ...entry,
    oldValues: entry.oldValues && omitPrivateFields(entry.oldValues),
    newValues: entry.newValues && omitPrivateFields(entry.newValues),
  };
}

export async function listAuditEntries(db, user, query) {
  if (query.isSiteless && !user.isOrganisationAdmin) throw new ApiError('role_not_allowed');
  const interval = await resolveDateRange(db, query);
  const siteId = query.isSiteless ? null : query.siteId;
  const rows = await selectAuditEntries(db, { ...query, ...interval, siteId });
  const names = await selectStaffAndSiteNames(db, [...new Set(rows.flatMap(listReferencedIds))]);
  const entries = rows.map((row) => {
    const namedIds = listReferencedIds(row).filter((id) => names.has(id));
    return {
      ...redactAccountEntry(user, row),
      actorName: row.actorName ?? SYSTEM_ACTOR.displayName,
      namesById: Object.fromEntries(namedIds.map((id) => [id, names.get(id)])),
    };
  });
  return buildPage(entries, query.limit, ({ receivedAt, id }) => ({ timestamp: receivedAt, id }));
}
