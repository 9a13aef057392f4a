import {
  describeParkingFee,
  FEES_NOT_LOADED_MESSAGE,
  findParkingRule,
  useParkingRules,
} from './parkingFee';
import { useStores } from '../../contexts/storesContext';
import { useIsSiteLoaded } from '../../hooks/useWorkingSet';
import { buildCheckOutAction } from '../../offline/visitActions';

/** Returns `checkOutVisit(visit)`, which requests confirmation of the fee first. */
export function useCheckOut() {
  const { outbox, feedback, clock } = useStores();
  const parkingRules = useParkingRules();
  const isSiteLoaded = useIsSiteLoaded();

  function describeMissingFee(visit) {
    return visit.vehicle && !isSiteLoaded ? FEES_NOT_LOADED_MESSAGE : 'There is no parking fee.';
  }

  /** Resolves with `checkOutAt`, or null on cancel. Repeats if `amount` changed meanwhile. */
  async function confirmCheckOut(visit, parkingRule) {
    const { amount, breakdown } = describeParkingFee(visit, parkingRule, clock.getTimestamp());
    const isConfirmed = await feedback.requestConfirmation({
      title: `Check out ${visit.visitor.fullName}?`,
      highlight: parkingRule && `Parking fee: ${amount}`,
      message: parkingRule ? breakdown : describeMissingFee(visit),
      confirmLabel: 'Check out',
    });
    if (!isConfirmed) return null;
    const checkOutAt = clock.getTimestamp();
    const isFeeUnchanged = describeParkingFee(visit, parkingRule, checkOutAt).amount === amount;
    return isFeeUnchanged ? checkOutAt : confirmCheckOut(visit, parkingRule);
  }

  return async function checkOutVisit(visit) {
    const parkingRule = findParkingRule(parkingRules, visit);
    const checkOutAt = await confirmCheckOut(visit, parkingRule);
    if (!checkOutAt) return;
    const actionResult = await outbox.submitAction(
      buildCheckOutAction(visit, checkOutAt, parkingRule)
    );
    feedback.showSuccessMessage(`${visit.visitor.fullName} checked out`, actionResult);
  };
}
