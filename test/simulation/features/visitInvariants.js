function isDeletedStay({ recordType, action, oldValues }, isOfVisitor) {
  return (
    recordType === 'visit' &&
    action === 'delete' &&
    isOfVisitor(oldValues) &&
    oldValues.status === 'completed'
  );
}

/** How many on-site visits the visitor may have. */
function listAllowedCounts(observations, hasDeletedStay) {
  if (observations.length === 0) return [0];
  if (observations.every(({ kind }) => kind === 'arrival')) return [1];
  // A wrong clock can reverse an arrival and a departure, and the server cannot tell.
  if (observations.some(({ isClockCorrect }) => !isClockCorrect)) return [0, 1];
  if (observations.at(-1).kind === 'arrival') return [1];
  // The departure may have been deleted with its visit.
  return hasDeletedStay ? [0, 1] : [0];
}

/** Whoever was last seen entering has one visit on site, and whoever was last seen leaving none. */
export function expectArrivalsToBeOnSiteOnce(
  sequence,
  { records, auditEntries },
  visitorIds = sequence.visitorIds
) {
  const wrongVisitors = visitorIds.flatMap((visitorId) => {
    const isOfVisitor = (item) =>
      sequence.getPersonId(item.visitorId) === sequence.getPersonId(visitorId);
    const observations = sequence.observations.filter(isOfVisitor);
    const visits = records.visits.filter(isOfVisitor);
    const onSiteCount = visits.filter((visit) => visit.status === 'on_site').length;
    const hasDeletedStay = auditEntries.some((entry) => isDeletedStay(entry, isOfVisitor));
    const isAllowed = listAllowedCounts(observations, hasDeletedStay).includes(onSiteCount);
    return isAllowed ? [] : [{ onSiteCount, observations }];
  });

  expect(wrongVisitors).toEqual([]);
}

/** A supervisor who corrects a visit sets its fee. */
export function expectFeesToBeQuotedOrReviewed(sequence, { records, reviewItems }) {
  const isQuoted = (visit) =>
    sequence.observations.some(
      ({ visitorId, userId, shownFeeMinor }) =>
        visitorId === sequence.getPersonId(visit.visitorId) &&
        userId === visit.checkOutBy &&
        shownFeeMinor === visit.parkingFeeMinor
    );
  const isOnReviewList = (visit) =>
    reviewItems.some(({ id, causes }) => id === visit.id && causes.includes('fee_mismatch'));

  const wrongVisits = records.visits
    .filter(
      (visit) => visit.status === 'completed' && sequence.visitorIds.includes(visit.visitorId)
    )
    .filter((visit) => !isQuoted(visit) && !isOnReviewList(visit) && !visit.correctedAt);

  expect(wrongVisits).toEqual([]);
}
