import { isWaived } from '@gatebook/domain/feeCollections';
import { assessDeviceTime } from '@gatebook/domain/time';

import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { clearRequestHashes } from '../http/idempotency.js';
import { buildPage } from '../http/pagination.js';
import { flagRecord } from '../review/service.js';
import { resolveDateRange } from '../sites/dateRange.js';
import { findStayId } from '../visits/checkOutService.js';
import { reconcileFee, selectVisitFeeCollections } from '../visits/feeReconciliation.js';
import { lockVisit } from '../visits/queries.js';
import * as queries from './queries.js';

const recordType = 'fee_collection';
const ERASED_REASON = 'Erased';

/** `waiverReason` can name the visitor, so it is only in the row that an erasure rewrites. */
function getAuditValues({ waiverReason, ...values }) {
  return values;
}

export async function getFeeCollection(db, user, id) {
  return requireSiteRecord(user, await queries.findFeeCollection(db, id));
}

export async function listFeeCollections(db, query) {
  const filter = { ...query, ...(await resolveDateRange(db, query)) };
  const rows = await queries.selectFeeCollections(db, filter);
  return buildPage(rows, query.limit, ({ collectedAt, id }) => ({ timestamp: collectedAt, id }));
}

export async function listCollectedFeeTotals(db, query) {
  const filter = { ...query, ...(await resolveDateRange(db, query)) };
  return { items: await queries.selectCollectedFeeTotals(db, filter) };
}

/** Returns undefined when the site has no such visit. */
async function lockNamedVisit(db, { siteId, visitId }) {
  const visit = await lockVisit(db, visitId);
  return visit?.siteId === siteId ? visit : undefined;
}

/** The visit that records the stay at `collectedAt`, which can differ from the one that is named. */
async function lockPaidVisit(db, fields, collectedAt) {
  const visit = await lockNamedVisit(db, fields);
  if (!visit) return undefined;
  const stayId = await findStayId(db, visit, collectedAt);
  return stayId === visit.id ? visit : lockVisit(db, stayId);
}

/** An observation: it is recorded whatever has happened to the visit or the site's setting. */
export async function createFeeCollection(db, user, id, fields) {
  const collectionTime = assessDeviceTime(fields.collectedAt);
  const collectedAt = collectionTime.at;
  const visit = await lockPaidVisit(db, fields, collectedAt);
  const visitId = visit?.id ?? fields.visitId;
  const feeCollection = { ...fields, id, visitId, collectedAt, guardId: user.id };
  if (isWaived(feeCollection) && visit?.visitor.erasedAt) {
    feeCollection.waiverReason = ERASED_REASON;
    await clearRequestHashes(db, [id]);
  }

  await queries.insertFeeCollection(db, feeCollection);
  await recordAudit(db, user, {
    recordType,
    action: 'create',
    newValues: getAuditValues(feeCollection),
  });
  await flagRecord(db, user, recordType, id, collectionTime);
  await reconcileFee(db, user, visit, await selectVisitFeeCollections(db, fields.siteId, visitId));
}

export async function correctFeeCollection(db, user, id, { method, reason }) {
  const feeCollection = requireSiteRecord(user, await queries.lockFeeCollection(db, id));
  if (isWaived(feeCollection)) throw new ApiError('fee_waived');
  if (feeCollection.method === method) return;
  await queries.updateMethod(db, id, method);
  await recordAudit(db, user, {
    recordType,
    action: 'correct',
    oldValues: feeCollection,
    newValues: { method },
    reason,
  });
}

export async function deleteFeeCollection(db, user, id, { reason }) {
  // Every writer of both locks the visit first.
  const visit = await lockNamedVisit(db, await getFeeCollection(db, user, id));
  const feeCollection = requireSiteRecord(user, await queries.lockFeeCollection(db, id));
  await queries.deleteFeeCollectionRow(db, id);
  await recordAudit(db, user, {
    recordType,
    action: 'delete',
    oldValues: getAuditValues(feeCollection),
    reason,
  });
  const { siteId, visitId } = feeCollection;
  await reconcileFee(db, user, visit, await selectVisitFeeCollections(db, siteId, visitId));
}

export async function eraseWaiverReasons(db, siteId, visitIds) {
  const waiverReason = ERASED_REASON;
  const ids = await queries.replaceWaiverReasons(db, { siteId, visitIds, waiverReason });
  logRecordChanges(db, siteId, 'fee-collections', ids);
}
