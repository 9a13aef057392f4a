import { SYSTEM_ACTOR } from '../audit/recordAudit.js';
import { buildPage } from '../http/pagination.js';
import { resolveDateRange } from '../sites/dateRange.js';
import { selectAuditEntries, selectStaffAndSiteNames } from './queries.js';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

function listReferencedIds({ oldValues, newValues }) {
  return JSON.stringify([oldValues, newValues]).match(UUID_PATTERN) ?? [];
}

export async function listAuditEntries(db, query) {
  const rows = await selectAuditEntries(db, { ...query, ...(await resolveDateRange(db, query)) });
  const names = await selectStaffAndSiteNames(db, [...new Set(rows.flatMap(listReferencedIds))]);
  const entries = rows.map((row) => {
    const namedIds = listReferencedIds(row).filter((id) => names.has(id));
    return {
      ...row,
      actorName: row.actorName ?? SYSTEM_ACTOR.displayName,
      namesById: Object.fromEntries(namedIds.map((id) => [id, names.get(id)])),
    };
  });
  return buildPage(entries, query.limit, ({ receivedAt, id }) => ({ timestamp: receivedAt, id }));
}
