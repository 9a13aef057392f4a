import { describeParkingFee, useParkingRule } from './parkingFee';
import { useStores } from '../../contexts/storesContext';
import { buildCheckOutAction } from '../../offline/visitActions';
import { useCommand } from '../../stores/useCommand';
import ActionButton from '../common/ActionButton';

export default function CheckOutButton({ visit }) {
  const { outbox, feedback, clock } = useStores();
  const parkingRule = useParkingRule(visit);
  const { fullName } = visit.visitor;

  /** Returns the time of the confirmation, or null. Asks again if the fee rose while it was open. */
  async function confirmCheckOut() {
    const { amount, arithmetic } = describeParkingFee(visit, parkingRule, clock.getTimestamp());
    const isConfirmed = await feedback.requestConfirmation({
      title: `Check out ${fullName}?`,
      message: parkingRule ? `Parking fee: ${amount} (${arithmetic})` : 'There is no parking fee.',
      confirmLabel: 'Check out',
    });
    if (!isConfirmed) return null;
    const checkOutAt = clock.getTimestamp();
    const isQuoteCurrent = describeParkingFee(visit, parkingRule, checkOutAt).amount === amount;
    return isQuoteCurrent ? checkOutAt : confirmCheckOut();
  }

  const [checkOutVisit] = useCommand(async () => {
    const checkOutAt = await confirmCheckOut();
    if (!checkOutAt) return;
    const outcome = await outbox.submitAction(buildCheckOutAction(visit, checkOutAt, parkingRule));
    feedback.showOutcome(`${fullName} checked out`, outcome);
  });

  return <ActionButton label="Check out" onPress={checkOutVisit} />;
}
