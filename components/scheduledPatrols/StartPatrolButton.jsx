import { acceptsPatrolStart } from '@gatebook/domain/scheduledPatrols';

import { usePatrolRoutesById } from './useScheduledPatrols';
import ActionButton from '../common/ActionButton';
import { useStartPatrol } from '../patrol/useStartPatrol';

/** Renders nothing once the route has been deleted. */
export default function StartPatrolButton({ scheduledPatrol, now, isCompact }) {
  const patrolRoute = usePatrolRoutesById().get(scheduledPatrol.routeId);
  const startPatrol = useStartPatrol();
  if (!patrolRoute) return null;
  return (
    <ActionButton
      label="Start"
      variant={acceptsPatrolStart(scheduledPatrol, now) ? 'primary' : 'secondary'}
      isCompact={isCompact}
      onPress={() => startPatrol(patrolRoute)}
    />
  );
}
