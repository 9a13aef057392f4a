import { formatPersonCount } from './passText';
import { useServices, useStores } from '../../contexts/storesContext';
import { useActionBatch } from '../../hooks/useActionBatch';
import { buildCheckInAction, buildPassVisit } from '../../offline/visitActions';
import { joinParts } from '../../utils/text';

/**
 * Returns `checkInHolders(passes)`. Holders who match the watchlist come last, one dialog each, so
 * that the others do not wait for the decision.
 *
 * @param screening The result of useWatchlistScreening.
 */
export function useGroupCheckIn(screening) {
  const { clock, feedback } = useStores();
  const { createId } = useServices();
  const submitActions = useActionBatch();

  function buildEntry(visit, fields) {
    return buildCheckInAction(visit, { ...fields, checkInAt: clock.getTimestamp() });
  }

  /** Resolves with whether the holder was admitted. */
  async function screenHolder(visit) {
    const decision = await screening.requestDecision(visit);
    if (!decision) return false;
    const { isDenied, hits, watchlistAdmission } = decision;
    if (isDenied) await screening.denyEntry(visit, hits);
    else await submitActions([buildEntry(visit, { watchlistAdmission })]);
    return !isDenied;
  }

  return async function checkInHolders(passes) {
    const visits = passes.map((pass) => buildPassVisit(pass, createId()));
    const matchedVisits = visits.filter((visit) => screening.findHits(visit).length > 0);
    const otherVisits = visits.filter((visit) => !matchedVisits.includes(visit));
    const actionResult = await submitActions(otherVisits.map((visit) => buildEntry(visit)));
    let skippedCount = 0;
    for (const visit of matchedVisits) {
      if (!(await screenHolder(visit))) skippedCount += 1;
    }
    const message = joinParts(
      `${formatPersonCount(passes.length - skippedCount)} checked in`,
      skippedCount > 0 && `${skippedCount} not let in`
    );
    feedback.showSuccessMessage(message, actionResult);
  };
}
