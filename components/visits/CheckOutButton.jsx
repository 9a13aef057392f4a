import { useCheckOut } from './useCheckOut';
import { useCommand } from '../../hooks/useCommand';
import ActionButton from '../common/ActionButton';

export default function CheckOutButton({ visit }) {
  const [checkOutVisit] = useCommand(useCheckOut());
  return <ActionButton label="Check out" onPress={() => checkOutVisit(visit)} />;
}
