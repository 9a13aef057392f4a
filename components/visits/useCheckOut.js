import { FEES_NOT_LOADED_MESSAGE } from './parkingFee';
import { useCheckOutQuote } from './useCheckOutQuote';
import { visitCollection } from '../../caching/visitQueries';
import { useStores } from '../../contexts/storesContext';
import { useIsSiteLoaded } from '../../hooks/useWorkingSet';
import { buildCheckOutAction } from '../../offline/visitActions';

/** Returns `checkOutVisit(visit)`, which requests confirmation of the fee first. */
export function useCheckOut() {
  const { outbox, feedback } = useStores();
  const { getRecords, buildQuote } = useCheckOutQuote();
  const isSiteLoaded = useIsSiteLoaded();

  function describeMissingFee(visit) {
    return visit.vehicle && !isSiteLoaded ? FEES_NOT_LOADED_MESSAGE : 'There is no parking fee.';
  }

  /** Resolves with the confirmed quote, or null on cancel. Repeats if `amount` changed meanwhile. */
  async function confirmQuote(getVisit) {
    const { visit, parkingRule, amount, breakdown } = buildQuote(getVisit());
    const isConfirmed = await feedback.requestConfirmation({
      title: `Check out ${visit.visitor.fullName}?`,
      highlight: parkingRule && `Parking fee: ${amount}`,
      message: parkingRule ? breakdown : describeMissingFee(visit),
      confirmLabel: 'Check out',
    });
    if (!isConfirmed) return null;
    const quote = buildQuote(getVisit());
    return quote.amount === amount ? quote : confirmQuote(getVisit);
  }

  function confirmCheckOut(shownVisit) {
    let visitId = shownVisit.id;
    const unsubscribe = outbox.subscribeToRecordId(visitId, (newId) => (visitId = newId));
    return confirmQuote(() => {
      const visit = getRecords(visitCollection).get(visitId);
      return visit?.status === 'on_site' ? visit : shownVisit;
    }).finally(unsubscribe);
  }

  return async function checkOutVisit(shownVisit) {
    const quote = await confirmCheckOut(shownVisit);
    if (!quote) return;
    const { visit, checkOutAt, parkingRule } = quote;
    const actionResult = await outbox.submitAction(
      buildCheckOutAction(visit, checkOutAt, parkingRule)
    );
    feedback.showSuccessMessage(`${visit.visitor.fullName} checked out`, actionResult);
  };
}
