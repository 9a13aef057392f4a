import { FEE_DIFFERENCES, listFeeDifferences } from '@gatebook/domain/feeCollections';

import { flagRecord, unflagRecord } from '../review/service.js';
import { findSite } from '../sites/queries.js';
import { findVisit } from './queries.js';

async function selectVisitFeeCollections(db, siteId, visitId) {
  const { rows } = await db.query({
    name: 'select_visit_fee_collections',
    text: `SELECT id, method, amount_minor AS "amountMinor", currency FROM fee_collections
           WHERE site_id = $1 AND visit_id = $2`,
    values: [siteId, visitId],
  });
  return rows;
}

/** A device that knew neither the fee nor the site's setting checks out without a collection. */
export async function flagUncollectedFee(db, { id, siteId }, parkingFeeMinor) {
  if (parkingFeeMinor === 0 || !(await findSite(db, siteId)).guardsCollectFees) return [];
  const feeCollections = await selectVisitFeeCollections(db, siteId, id);
  return feeCollections.length === 0 ? ['fee_not_collected'] : [];
}

/**
 * Flags the visit's fee collections while they differ from its fee, and changes no amount. Call it
 * after a change to either, with the visit locked.
 */
export async function reconcileFee(db, user, siteId, visitId) {
  const feeCollections = await selectVisitFeeCollections(db, siteId, visitId);
  if (feeCollections.length === 0) return;
  const storedVisit = await findVisit(db, visitId);
  const visit = storedVisit?.siteId === siteId ? storedVisit : undefined;
  if (visit) await unflagRecord(db, user, 'visit', visitId, ['fee_not_collected']);

  const flags = listFeeDifferences(visit, feeCollections);
  const resolvedFlags = FEE_DIFFERENCES.filter((flag) => !flags.includes(flag));
  for (const { id } of feeCollections) {
    await unflagRecord(db, user, 'fee_collection', id, resolvedFlags);
    await flagRecord(db, user, 'fee_collection', id, { flags });
  }
}
