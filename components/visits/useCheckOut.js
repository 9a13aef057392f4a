import { FEES_NOT_LOADED_MESSAGE } from './parkingFee';
import { useCheckOutQuote } from './useCheckOutQuote';
import { visitCollection } from '../../caching/visitQueries';
import { useStores } from '../../contexts/storesContext';
import { useRecordReader } from '../../hooks/useRecordReader';
import { useSiteTime } from '../../hooks/useSiteTime';
import { useIsSiteLoaded } from '../../hooks/useWorkingSet';
import { buildCheckOutAction } from '../../offline/visitActions';
import { useFeeCollector } from '../feeCollections/useFeeCollector';

/**
 * Returns `checkOutVisit(visit)`, which requests confirmation or payment of the fee first.
 *
 * @param {boolean} [options.hasInputDelay] For dialogs that follow each other, so that a double tap
 *   cannot confirm the next visitor's fee.
 */
export function useCheckOut({ hasInputDelay = false } = {}) {
  const { outbox, feedback } = useStores();
  const getRecords = useRecordReader();
  const buildQuote = useCheckOutQuote();
  const { formatTimestamp } = useSiteTime();
  const isSiteLoaded = useIsSiteLoaded();
  const { getDueMinor, describeBalance, collectFee } = useFeeCollector();

  function describeStayWithoutFee(visit) {
    const feeText =
      visit.vehicle && !isSiteLoaded ? FEES_NOT_LOADED_MESSAGE : 'There is no parking fee.';
    return `On site since ${formatTimestamp(visit.checkInAt)}. ${feeText}`;
  }

  /** Resolves with a quote that has nothing due, or null on cancel. The fee can rise meanwhile. */
  async function collectDueFee(getVisit, dialogOptions) {
    const quote = buildQuote(getVisit());
    if (getDueMinor(quote) === 0) return quote;
    const isCollected = await collectFee(quote, getVisit, dialogOptions);
    return isCollected ? collectDueFee(getVisit, dialogOptions) : null;
  }

  /** Resolves with the confirmed quote, or null on cancel. Repeats if `amount` changed meanwhile. */
  async function confirmQuote(getVisit) {
    const shownQuote = buildQuote(getVisit());
    const { visit, parkingRule, amount } = shownQuote;
    const title = `Check out ${visit.visitor.fullName}?`;
    if (getDueMinor(shownQuote) > 0) return collectDueFee(getVisit, { title, hasInputDelay });

    const isConfirmed = await feedback.requestConfirmation({
      title,
      highlight: parkingRule && `Parking fee: ${amount}`,
      message: parkingRule ? describeBalance(shownQuote) : describeStayWithoutFee(visit),
      confirmLabel: 'Check out',
      hasInputDelay,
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
