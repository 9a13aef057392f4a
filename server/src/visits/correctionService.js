import { listChangedPaths, pickFields } from '@gatebook/domain/edits';
import { calculateCorrectedFee, canCorrectVisit } from '@gatebook/domain/visits';

import { checkEdit } from '../audit/editConflicts.js';
import { ApiError } from '../http/errors.js';
import { selectSiteParkingRules } from '../parkingRules/queries.js';
import { screenEditedVisit } from '../watchlist/rescreening.js';
import { reconcileFee, selectVisitFeeCollections } from './feeReconciliation.js';
import { updateLatestCorrection } from './queries.js';
import { lockSiteVisit, saveVisitChanges } from './writeSteps.js';

function requireValidTimes(visit, changes) {
  const futureField = ['checkInAt', 'checkOutAt'].find((field) => changes[field] > new Date());
  if (futureField) throw new ApiError('visit_time_in_future', { field: futureField });

  const { checkInAt, checkOutAt } = { ...visit, ...changes };
  if (checkOutAt < checkInAt) {
    const field = changes.checkOutAt ? 'checkOutAt' : 'checkInAt';
    throw new ApiError('check_out_before_check_in', { field });
  }
}

/** A correction to the fee that the guard was shown resolves `fee_mismatch`. */
function listRemainingFlags({ flags, quotedFeeMinor }, { parkingFeeMinor }) {
  return flags.filter((flag) => flag !== 'fee_mismatch' || parkingFeeMinor !== quotedFeeMinor);
}

export async function correctVisit(db, user, id, { reason, ...edit }) {
  const visit = await lockSiteVisit(db, user, id);
  if (!canCorrectVisit(user, visit)) throw new ApiError('visit_not_completed');
  const fields = await checkEdit(db, visit, edit);
  const changedPaths = listChangedPaths(visit, fields);
  if (changedPaths.length === 0) return;

  const changes = pickFields(fields, changedPaths);
  requireValidTimes(visit, changes);
  const currentRules = await selectSiteParkingRules(db, visit);
  const { parkingRule, ...fee } = calculateCorrectedFee(visit, changes, currentRules);
  if (fee.parkingFeeMinor > 0 && !fee.parkingCurrency) throw new ApiError('fee_currency_unknown');

  const correctedVisit = await saveVisitChanges(db, user, {
    action: 'correct',
    visit,
    changes: { ...changes, ...fee, flags: listRemainingFlags(visit, fee) },
    reason,
  });
  await updateLatestCorrection(db, visit.id, { correctedBy: user.id, reason });
  await screenEditedVisit(db, user, visit);
  const feeCollections = await selectVisitFeeCollections(db, visit.siteId, visit.id);
  await reconcileFee(db, user, correctedVisit, feeCollections);
}
