/** A fee collection records what a guard did about a parking fee. A waived one took no money. */
export const FEE_METHOD_LABELS = { cash: 'Cash', card: 'Card', waived: 'Waived' };

export const FEE_METHODS = Object.keys(FEE_METHOD_LABELS);

export const FEE_DIFFERENCE_LABELS = {
  payment_mismatch: 'Payment differs from the fee',
  visit_missing: 'Paid for a visit that is not on record',
};

export const FEE_DIFFERENCES = Object.keys(FEE_DIFFERENCE_LABELS);

export function isWaived(feeCollection) {
  return feeCollection.method === 'waived';
}

export function sumAmounts(feeCollections, currency) {
  return feeCollections
    .filter((feeCollection) => feeCollection.currency === currency)
    .reduce((totalMinor, { amountMinor }) => totalMinor + amountMinor, 0);
}

/**
 * Returns those of FEE_DIFFERENCES that apply to the `feeCollections` of one visit.
 *
 * @param {object} [visit] Absent once it is deleted. Its fee is not final while it is on site.
 */
export function listFeeDifferences(visit, feeCollections) {
  if (!visit) return ['visit_missing'];
  if (visit.status === 'on_site') return [];
  const feeMinor = visit.parkingFeeMinor ?? 0;
  const payments = feeCollections.filter((feeCollection) => !isWaived(feeCollection));
  const isSettled =
    payments.every(({ currency }) => currency === visit.parkingCurrency) &&
    sumAmounts(payments, visit.parkingCurrency) <= feeMinor &&
    sumAmounts(feeCollections, visit.parkingCurrency) >= feeMinor;
  return isSettled ? [] : ['payment_mismatch'];
}
