import { requireSiteRecord } from '../http/authorization.js';
import { selectAliases } from '../visitors/mergeQueries.js';
import { findVisitorProfile } from '../visitors/queries.js';
import { listAuditedIdentities } from './auditRows.js';
import * as queries from './queries.js';

/**
 * What erasure and export both start from.
 *
 * @typedef {object} VisitorHistory
 * @property {object} visitor
 * @property {object[]} aliases The duplicates that were merged into `visitor`.
 * @property {string[]} visitorIds Those of `visitor` and `aliases`.
 * @property {string[]} recordIds Also those of their visits, passes, matches and fee collections.
 * @property {object[]} auditRows Those of `recordIds`, and of visits that another person now has.
 * @property {object[]} ownAuditRows Those of `auditRows` that describe no other person.
 * @property {object[]} identities Their current and earlier names, contacts and plates.
 */

/** A deleted visitor is found too, since the audit log still holds their values. */
async function findStoredVisitor(db, id) {
  return (await findVisitorProfile(db, id)) ?? queries.findDeletedVisitor(db, id);
}

/** Two `ids` can be aliases of one visitor, who is then returned once. */
export async function getStoredVisitors(db, user, ids) {
  const visitorsById = new Map();
  for (const id of ids) {
    const visitor = requireSiteRecord(user, await findStoredVisitor(db, id));
    visitorsById.set(visitor.id, visitor);
  }
  return [...visitorsById.values()];
}

/** A change of visitor names two people, and the visit's earlier rows describe the first. */
function omitOtherVisitorRows(auditRows, visitorIds) {
  const isReplacement = (row) => row.action === 'replace_visitor';
  const takeovers = auditRows.filter(
    (row) => isReplacement(row) && visitorIds.includes(row.newValues.visitorId)
  );
  const precedesTakeover = (row) =>
    takeovers.some(
      ({ recordId, receivedAt }) => row.recordId === recordId && row.receivedAt <= receivedAt
    );
  return auditRows.filter((row) => !isReplacement(row) && !precedesTakeover(row));
}

/** @returns {Promise<VisitorHistory>} */
export async function loadVisitorHistory(db, visitor) {
  const aliases = await selectAliases(db, visitor.id);
  const visitorIds = [visitor, ...aliases].map(({ id }) => id);
  const recordIds = await queries.selectVisitorRecordIds(db, visitor.siteId, visitorIds);
  const auditRows = [
    ...(await queries.selectRecordAuditRows(db, visitor.siteId, recordIds)),
    ...(await queries.selectRemovedVisitAuditRows(db, visitorIds)),
  ];
  const ownAuditRows = omitOtherVisitorRows(auditRows, visitorIds);
  const plates = await queries.selectVisitorPlates(db, visitor.id);
  const identities = visitor.erasedAt
    ? []
    : [visitor, ...aliases, ...plates, ...listAuditedIdentities(ownAuditRows)];
  return { visitor, aliases, visitorIds, recordIds, auditRows, ownAuditRows, identities };
}

export async function loadVisitorHistories(db, user, ids) {
  const histories = [];
  for (const visitor of await getStoredVisitors(db, user, ids)) {
    histories.push(await loadVisitorHistory(db, visitor));
  }
  return histories;
}
