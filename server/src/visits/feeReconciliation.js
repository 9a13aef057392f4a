import { FEE_DIFFERENCES, listFeeDifferences } from '@gatebook/domain/feeCollections';

import { flagRecord, unflagRecord } from '../review/service.js';
import { findSite } from '../sites/queries.js';

export async function selectVisitFeeCollections(db, siteId, visitId) {
  const { rows } = await db.query({
    name: 'select_visit_fee_collections',
    text: `SELECT id, method, amount_minor AS "amountMinor", currency, flags FROM fee_collections
           WHERE site_id = $1 AND visit_id = $2`,
    values: [siteId, visitId],
  });
  return rows;
}

/** A device that knew neither the fee nor the site's setting checks out without a collection. */
export async function flagUncollectedFee(db, { siteId, parkingFeeMinor }, feeCollections) {
  if (parkingFeeMinor === 0 || feeCollections.length > 0) return [];
  const { guardsCollectFees } = await findSite(db, siteId);
  return guardsCollectFees ? ['fee_not_collected'] : [];
}

/**
 * Flags a visit's `feeCollections` while they differ from its fee, and changes no amount. Call it
 * after a change to either.
 *
 * @param {object} [visit] Locked, and with its saved values. Absent when it does not exist.
 */
export async function reconcileFee(db, user, visit, feeCollections) {
  const isUnpaid = feeCollections.length === 0 && visit?.parkingFeeMinor > 0;
  if (visit?.flags.includes('fee_not_collected') && !isUnpaid) {
    await unflagRecord(db, user, 'visit', visit.id, ['fee_not_collected']);
  }

  const differences = listFeeDifferences(visit, feeCollections);
  const isResolved = (flag) => FEE_DIFFERENCES.includes(flag) && !differences.includes(flag);
  for (const { id, flags } of feeCollections) {
    const resolvedFlags = flags.filter(isResolved);
    if (resolvedFlags.length > 0) await unflagRecord(db, user, 'fee_collection', id, resolvedFlags);
    await flagRecord(db, user, 'fee_collection', id, { flags: differences });
  }
}
