import ClockSteps from './ClockSteps';
import { useLatestShift } from './useShifts';
import { useStores } from '../../contexts/storesContext';

export default function ClockScreen({ route }) {
  const { sync } = useStores();
  const shift = useLatestShift();
  return (
    <ClockSteps initialKind={route.params.kind} shift={shift} onRejection={sync.syncWithServer} />
  );
}
