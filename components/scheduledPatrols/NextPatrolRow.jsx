import { isScheduledPatrolOverdue } from '@gatebook/domain/scheduledPatrols';
import { useNavigation } from '@react-navigation/native';

import PatrolActionRow from './PatrolActionRow';
import StartPatrolButton from './StartPatrolButton';
import { formatDueTime } from './scheduledPatrolText';
import { useSiteTime } from '../../hooks/useSiteTime';

export default function NextPatrolRow({ scheduledPatrol, now }) {
  const navigation = useNavigation();
  const { formatTime } = useSiteTime();
  return (
    <PatrolActionRow
      title={scheduledPatrol.routeName}
      details={formatDueTime(scheduledPatrol, now, formatTime)}
      isWarning={isScheduledPatrolOverdue(scheduledPatrol, now)}
      onPress={() => navigation.navigate('ScheduledPatrolDetail', { scheduledPatrol })}>
      <StartPatrolButton scheduledPatrol={scheduledPatrol} now={now} isCompact />
    </PatrolActionRow>
  );
}
