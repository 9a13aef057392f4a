import { describeParkingFee, findParkingRule, useParkingRules } from './parkingFee';
import { useStores } from '../../contexts/storesContext';
import { buildCheckOutAction } from '../../offline/visitActions';

/** Returns `checkOutVisit(visit)`, which shows the fee and asks for confirmation first. */
export function useCheckOut() {
  const { outbox, feedback, clock } = useStores();
  const parkingRules = useParkingRules();

  /** Returns the time of the confirmation, or null. Asks again if the fee rose while it was open. */
  async function confirmCheckOut(visit, parkingRule) {
    const { amount, arithmetic } = describeParkingFee(visit, parkingRule, clock.getTimestamp());
    const isConfirmed = await feedback.requestConfirmation({
      title: `Check out ${visit.visitor.fullName}?`,
      highlight: parkingRule && `Parking fee: ${amount}`,
      message: parkingRule ? arithmetic : 'There is no parking fee.',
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
