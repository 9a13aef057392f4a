import { isSamePersonName } from '@gatebook/domain/personNames';
import { buildNotThisPersonAdmission, isPossibleMatch } from '@gatebook/domain/watchlist';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useWatchlistMatcher } from './useWatchlistMatcher';
import { useServices, useStores } from '../../contexts/storesContext';
import { buildDenyEntryAction } from '../../offline/watchlistActions';

/**
 * @typedef {object} Arrival
 * @property {object} visitor
 * @property {?object} vehicle
 * @property {string} [id] The ID of the booking. A walk-in has none.
 */

/**
 * @typedef {object} WatchlistDecision
 * @property {boolean} isDenied
 * @property {object[]} [hits] Set when `isDenied` is true.
 * @property {{reason: string, hits: object[]}} [watchlistAdmission] Set when a match is admitted.
 */

/** Screens an Arrival against the watchlist. Pass the result to WatchlistScreening. */
export function useWatchlistScreening() {
  const { outbox, clock, feedback } = useStores();
  const { entries, findHits, previewHits } = useWatchlistMatcher();
  const { createId } = useServices();
  const [decisionRequest, setDecisionRequest] = useState(null);
  const [dismissal, setDismissal] = useState(null);

  /** Records "Not this person" for the check-in that follows. */
  function dismissHits(arrival, hits) {
    setDismissal({ fullName: arrival.visitor.fullName, entryIds: hits.map((hit) => hit.entryId) });
  }

  /** A dismissal covers neither another name, nor another entry, nor a hit that is now exact. */
  function isDismissed(arrival, hits) {
    return (
      dismissal !== null &&
      isSamePersonName(dismissal.fullName, arrival.visitor.fullName) &&
      hits.every((hit) => isPossibleMatch(hit) && dismissal.entryIds.includes(hit.entryId))
    );
  }

  /**
   * Opens the decision dialog when `arrival` has a hit that is not dismissed.
   *
   * @returns {Promise<?WatchlistDecision>} Null when the dialog is cancelled.
   */
  async function requestDecision(arrival) {
    const hits = findHits(arrival);
    if (hits.length === 0) return { isDenied: false };
    if (isDismissed(arrival, hits)) {
      return { isDenied: false, watchlistAdmission: buildNotThisPersonAdmission(hits) };
    }
    Keyboard.dismiss();
    const decision = await new Promise((resolve) => setDecisionRequest({ arrival, hits, resolve }));
    setDecisionRequest(null);
    return decision;
  }

  async function denyEntry(arrival, hits) {
    const occurredAt = clock.getTimestamp();
    const actionInput = buildDenyEntryAction(createId(), arrival, { hits, occurredAt });
    const actionResult = await outbox.submitAction(actionInput);
    feedback.showSuccessMessage(`${arrival.visitor.fullName} turned away`, actionResult);
  }

  return {
    entries,
    findHits,
    previewHits,
    decisionRequest,
    requestDecision,
    denyEntry,
    dismissHits,
    isDismissed,
  };
}
