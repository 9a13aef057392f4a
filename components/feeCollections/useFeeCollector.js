import { sumAmounts } from '@gatebook/domain/feeCollections';
import { calculateCheckOut } from '@gatebook/domain/visits';

import FeeCollectionDialog from './FeeCollectionDialog';
import { collectedFeeCollection } from '../../caching/feeCollectionQueries';
import { useServices, useStores } from '../../contexts/storesContext';
import { useRecordReader } from '../../hooks/useRecordReader';
import { useSession } from '../../hooks/useSession';
import { buildCollectFeeAction } from '../../offline/feeCollectionActions';
import { formatMoney } from '../../utils/money';

/** The payment step of a check-out. A `quote` is `{visit, parkingRule, checkOutAt, breakdown}`. */
export function useFeeCollector() {
  const { clock, feedback, outbox } = useStores();
  const { createId } = useServices();
  const { site } = useSession();
  const getRecords = useRecordReader();

  /** What has been paid or waived for this stay, also by unsent actions. */
  function getSettledMinor({ visit, parkingRule }) {
    // Until it is sent, a second arrival on one booking has the ID of the first.
    const feeCollections = [...getRecords(collectedFeeCollection).values()].filter(
      ({ visitId, collectedAt }) => visitId === visit.id && collectedAt >= visit.checkInAt
    );
    return sumAmounts(feeCollections, parkingRule?.currency);
  }

  /** Zero at a site whose guards collect no fees. */
  function getDueMinor(quote) {
    if (!site.guardsCollectFees) return 0;
    const { parkingFeeMinor } = calculateCheckOut(quote.visit, quote.checkOutAt, quote.parkingRule);
    return Math.max(0, parkingFeeMinor - getSettledMinor(quote));
  }

  /** Returns `quote.breakdown`, with the part of the fee that is no longer due. */
  function describeBalance(quote) {
    const settledMinor = getSettledMinor(quote);
    if (settledMinor === 0) return quote.breakdown;
    const settledAmount = formatMoney(settledMinor, quote.parkingRule.currency);
    return `${quote.breakdown}. ${settledAmount} is already paid or waived.`;
  }

  /**
   * Asks how the due amount is paid, and stores the answer with the amount that was shown. Resolves
   * with false on cancel.
   *
   * @param {() => object} getVisit The visit can get a new ID while the dialog is open.
   */
  async function collectFee(quote, getVisit, { title, hasInputDelay }) {
    const amountMinor = getDueMinor(quote);
    const { currency } = quote.parkingRule;
    const isRemainder = getSettledMinor(quote) > 0;
    const answer = await feedback.requestConfirmation({
      Dialog: FeeCollectionDialog,
      title,
      highlight: `${isRemainder ? 'Still to pay' : 'Parking fee'}: ${formatMoney(amountMinor, currency)}`,
      message: describeBalance(quote),
      hasInputDelay: hasInputDelay || isRemainder,
    });
    if (!answer) return false;

    const body = { ...answer, amountMinor, currency, collectedAt: clock.getTimestamp() };
    await outbox.enqueueAction(buildCollectFeeAction(createId(), getVisit(), body));
    return true;
  }

  return { getDueMinor, describeBalance, collectFee };
}
