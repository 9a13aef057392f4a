import { FEE_METHOD_LABELS, isWaived } from '@gatebook/domain/feeCollections';

import { formatMoney } from '../../utils/money';

export function formatCollectedAmount({ amountMinor, currency }) {
  return formatMoney(amountMinor, currency);
}

export function getReceiptNumber({ id }) {
  return id.slice(0, 8).toUpperCase();
}

export function getMethodBadge(feeCollection) {
  const { method, isPending, isRejected } = feeCollection;
  const label = FEE_METHOD_LABELS[method];
  if (isRejected) return { label: `${label} · not sent`, tone: 'red' };
  return { label, tone: isWaived(feeCollection) ? 'violet' : 'green', isPending };
}
