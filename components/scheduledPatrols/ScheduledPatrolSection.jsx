import { groupByRouteId, isAwaitingPatrol } from '@gatebook/domain/scheduledPatrols';
import { useNavigation } from '@react-navigation/native';

import MissedPatrolRow from './MissedPatrolRow';
import NextPatrolRow from './NextPatrolRow';
import Panel from '../common/Panel';
import SectionTitle from '../common/SectionTitle';
import { useDeferredRows } from '../common/useDeferredRows';
import { useLatestShift } from '../timeClock/useShifts';

/** Each route's next scheduled patrol, and the shift's last missed one that has no reason. */
export default function ScheduledPatrolSection({ scheduledPatrols, now }) {
  const navigation = useNavigation();
  const shift = useLatestShift();
  const patrolsByRouteId = groupByRouteId(scheduledPatrols.filter(isAwaitingPatrol));
  const nextPatrols = useDeferredRows(
    [...patrolsByRouteId.values()].map(([earliestPatrol]) => earliestPatrol)
  );
  const missedPatrol = scheduledPatrols
    .filter(({ status, reasons }) => status === 'missed' && reasons.length === 0)
    .filter(({ closesAt }) => shift?.isOpen && closesAt > shift.startedAt)
    .at(-1);

  if (nextPatrols.length === 0 && !missedPatrol) return null;
  return (
    <>
      <SectionTitle
        title="Rounds"
        action={{ label: 'All rounds', onPress: () => navigation.navigate('ScheduledPatrols') }}
      />
      <Panel>
        {nextPatrols.map((scheduledPatrol) => (
          <NextPatrolRow key={scheduledPatrol.id} scheduledPatrol={scheduledPatrol} now={now} />
        ))}
        {missedPatrol && <MissedPatrolRow scheduledPatrol={missedPatrol} />}
      </Panel>
    </>
  );
}
