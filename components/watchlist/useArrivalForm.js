import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useWatchlistMatcher } from './useWatchlistMatcher';
import { useStores } from '../../contexts/storesContext';
import { buildTurnAwayAction } from '../../offline/watchlistActions';
import { useRecordId } from '../../stores/useRecordId';
import { useValidatedForm } from '../common/useValidatedForm';

/**
 * The form of Check in and Walk-in: a watchlist match stops its submission until the guard decides.
 * Pass the returned `screening` to WatchlistScreening. An "arrival" is `{visitor, vehicle}`, with
 * the `id` of its booking if it has one.
 *
 * @param {(values: object) => object} options.getArrival
 * @param {(values: object) => Promise<object>} options.submitCheckIn Receives the form's values
 *   and any `watchlistAdmission`, and returns the outbox's outcome.
 * @param {() => boolean | Promise<boolean>} [options.confirmCheckIn]
 * @param {object} [options.earlierAdmission] That of the rejected action which the form corrects.
 */
export function useArrivalForm({
  schema,
  defaultValues,
  getArrival,
  submitCheckIn,
  confirmCheckIn = () => true,
  earlierAdmission,
}) {
  const navigation = useNavigation();
  const { outbox, clock, feedback } = useStores();
  const { entries, findHits } = useWatchlistMatcher();
  const matchId = useRecordId();
  const [decisionRequest, setDecisionRequest] = useState(null);

  /** Resolves with `{refusedHits}`, `{watchlistAdmission}`, or null when the guard cancels. */
  async function requestDecision(arrival) {
    const hits = findHits(arrival);
    if (earlierAdmission || hits.length === 0) return { watchlistAdmission: earlierAdmission };
    Keyboard.dismiss();
    const decision = await new Promise((resolve) => setDecisionRequest({ arrival, hits, resolve }));
    setDecisionRequest(null);
    return decision;
  }

  async function submitRefusal(arrival, hits) {
    const draft = buildTurnAwayAction(matchId, arrival, { hits, occurredAt: clock.getTimestamp() });
    const outcome = await outbox.submitAction(draft);
    feedback.showOutcome(`${arrival.visitor.fullName} turned away`, outcome);
  }

  async function submitAdmission(values, watchlistAdmission) {
    const outcome = await submitCheckIn({ ...values, watchlistAdmission });
    feedback.showOutcome(`${getArrival(values).visitor.fullName} checked in`, outcome);
  }

  const form = useValidatedForm({
    schema,
    defaultValues,
    confirmSubmit: async (values) =>
      (await confirmCheckIn()) && requestDecision(getArrival(values)),
    onSubmit: (values, { refusedHits, watchlistAdmission }) =>
      refusedHits
        ? submitRefusal(getArrival(values), refusedHits)
        : submitAdmission(values, watchlistAdmission),
    onSuccess: () => navigation.goBack(),
  });

  /** Records a refusal without submitting the form, whose other fields may still be empty. */
  async function turnVisitorAway(arrival, hits) {
    await submitRefusal(arrival, hits);
    form.closeForm(navigation.goBack);
  }

  return { form, screening: { entries, findHits, getArrival, decisionRequest, turnVisitorAway } };
}
