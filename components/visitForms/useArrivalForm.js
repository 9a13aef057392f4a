import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useStores } from '../../contexts/storesContext';
import { useRecordId } from '../../hooks/useRecordId';
import { buildDenyEntryAction } from '../../offline/watchlistActions';
import { useValidatedForm } from '../common/useValidatedForm';
import { useWatchlistMatcher } from '../watchlist/useWatchlistMatcher';

/**
 * The form of Check in and Walk-in: a watchlist match stops its submission until the guard decides.
 * Pass the returned `screening` to WatchlistScreening. An "arrival" is `{visitor, vehicle}`, with
 * the `id` of its booking if it has one.
 *
 * @param {(values: object) => object} options.getArrival
 * @param {(values: object) => Promise<object>} options.submitCheckIn Receives the form's values
 *   and any `watchlistAdmission`, and returns the outbox's actionResult.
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

  /** Resolves with `{denialHits}`, `{watchlistAdmission}`, or null when the guard cancels. */
  async function requestDecision(arrival) {
    const hits = findHits(arrival);
    if (earlierAdmission || hits.length === 0) return { watchlistAdmission: earlierAdmission };
    Keyboard.dismiss();
    const decision = await new Promise((resolve) => setDecisionRequest({ arrival, hits, resolve }));
    setDecisionRequest(null);
    return decision;
  }

  async function submitDenial(arrival, hits) {
    const actionInput = buildDenyEntryAction(matchId, arrival, {
      hits,
      occurredAt: clock.getTimestamp(),
    });
    const actionResult = await outbox.submitAction(actionInput);
    feedback.showSuccessMessage(`${arrival.visitor.fullName} turned away`, actionResult);
  }

  async function submitAdmission(values, watchlistAdmission) {
    const actionResult = await submitCheckIn({ ...values, watchlistAdmission });
    feedback.showSuccessMessage(`${getArrival(values).visitor.fullName} checked in`, actionResult);
  }

  const form = useValidatedForm({
    schema,
    defaultValues,
    confirmSubmit: async (values) =>
      (await confirmCheckIn()) && requestDecision(getArrival(values)),
    onSubmit: (values, { denialHits, watchlistAdmission }) =>
      denialHits
        ? submitDenial(getArrival(values), denialHits)
        : submitAdmission(values, watchlistAdmission),
    onSuccess: () => navigation.goBack(),
  });

  /** Records a denial without submitting the form, whose other fields may still be empty. */
  async function denyEntry(arrival, hits) {
    await submitDenial(arrival, hits);
    form.closeForm(navigation.goBack);
  }

  return { form, screening: { entries, findHits, getArrival, decisionRequest, denyEntry } };
}
