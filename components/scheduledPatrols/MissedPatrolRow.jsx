import { useNavigation } from '@react-navigation/native';

import PatrolActionRow from './PatrolActionRow';
import { useSiteTime } from '../../hooks/useSiteTime';
import ActionButton from '../common/ActionButton';

export default function MissedPatrolRow({ scheduledPatrol }) {
  const navigation = useNavigation();
  const { formatTime } = useSiteTime();
  return (
    <PatrolActionRow
      title={scheduledPatrol.routeName}
      details={`Due ${formatTime(scheduledPatrol.dueAt)}, missed`}
      isWarning
      onPress={() => navigation.navigate('ScheduledPatrolDetail', { scheduledPatrol })}>
      <ActionButton
        label="Give a reason"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('MissedPatrolReason', { scheduledPatrol })}
      />
    </PatrolActionRow>
  );
}
