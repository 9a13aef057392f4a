import { FEE_METHOD_LABELS, FEE_METHODS, sumAmounts } from '@gatebook/domain/feeCollections';

import { formatMoney } from '../../utils/money';
import DetailPanel from '../common/DetailPanel';

function buildMethodRow(amounts, method) {
  const methodAmounts = amounts.filter((amount) => amount.method === method);
  const count = methodAmounts.reduce((sum, { collectionCount = 1 }) => sum + collectionCount, 0);
  const currencies = [...new Set(methodAmounts.map((amount) => amount.currency))].sort();
  const totals = currencies.map((currency) =>
    formatMoney(sumAmounts(methodAmounts, currency), currency)
  );
  return [`${FEE_METHOD_LABELS[method]} (${count})`, totals.join(' + ')];
}

/**
 * One row for each method in use, with a total for each currency.
 *
 * @param {object[]} props.amounts Fee collections, or the server's totals of them.
 */
export default function FeeTotalsPanel({ amounts }) {
  const rows = FEE_METHODS.map((method) => buildMethodRow(amounts, method));
  return <DetailPanel rows={Object.fromEntries(rows)} />;
}
