import { calculateCheckOut } from '@gatebook/domain/visits';

import { formatPersonCount } from './passText';
import { visitCollection } from '../../caching/visitQueries';
import { useStores } from '../../contexts/storesContext';
import { useActionBatch } from '../../hooks/useActionBatch';
import { useRecordReader } from '../../hooks/useRecordReader';
import { buildCheckOutAction } from '../../offline/visitActions';
import { useCheckOut } from '../visits/useCheckOut';
import { useCheckOutQuote } from '../visits/useCheckOutQuote';

function hasFee({ visit, checkOutAt, parkingRule }) {
  return calculateCheckOut(visit, checkOutAt, parkingRule).parkingFeeMinor > 0;
}

/** Returns `checkOutHolders(passes)`. Each holder who owes a fee gets the usual check-out dialog. */
export function useGroupCheckOut() {
  const { feedback } = useStores();
  const submitActions = useActionBatch();
  const getRecords = useRecordReader();
  const buildQuote = useCheckOutQuote();
  const checkOutVisit = useCheckOut({ hasInputDelay: true });

  /** A visit can end, get a new ID or start to cost a fee while a dialog is open. */
  function listQuotes(passes) {
    const visitorIds = new Set(passes.map((pass) => pass.visitorId));
    return [...getRecords(visitCollection).values()]
      .filter((visit) => visit.status === 'on_site' && visitorIds.has(visit.visitorId))
      .map(buildQuote);
  }

  function confirmCheckOut(passes) {
    const feeCount = listQuotes(passes).filter(hasFee).length;
    return feedback.requestConfirmation({
      title: `Check out ${formatPersonCount(passes.length)}?`,
      message:
        feeCount > 0
          ? `You confirm the parking fee of ${formatPersonCount(feeCount)} next.`
          : 'There is no parking fee.',
      confirmLabel: 'Check out',
    });
  }

  async function checkOutWithoutFee(quotes) {
    if (quotes.length === 0) return;
    const actionResult = await submitActions(
      quotes.map(({ visit, checkOutAt, parkingRule }) =>
        buildCheckOutAction(visit, checkOutAt, parkingRule)
      )
    );
    feedback.showSuccessMessage(`${formatPersonCount(quotes.length)} checked out`, actionResult);
  }

  return async function checkOutHolders(passes) {
    if (!(await confirmCheckOut(passes))) return;
    const quotes = listQuotes(passes);
    await checkOutWithoutFee(quotes.filter((quote) => !hasFee(quote)));
    for (const { visit } of quotes.filter(hasFee)) await checkOutVisit(visit);
  };
}
