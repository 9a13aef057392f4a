import { getCompletionStatus, isPatrolOverdue } from '@gatebook/domain/patrols';
import { isAwaitingPatrol } from '@gatebook/domain/scheduledPatrols';
import { useNavigation } from '@react-navigation/native';

import NextPatrolRow from './NextPatrolRow';
import PatrolActionRow from './PatrolActionRow';
import { useCurrentScheduledPatrols } from './useScheduledPatrols';
import ActionButton from '../common/ActionButton';
import { formatScanProgress, getPatrolFigure } from '../patrol/patrolText';
import { useOwnOpenPatrol } from '../patrol/useStartPatrol';

/** Home's row: the user's unfinished patrol, or else the site's next scheduled patrol. */
export default function CurrentPatrolRow() {
  const navigation = useNavigation();
  const { items, now } = useCurrentScheduledPatrols();
  const session = useOwnOpenPatrol();

  if (session && !getCompletionStatus(session)) {
    const { text, caption } = getPatrolFigure(session, now);
    const showSession = () =>
      navigation.navigate('PatrolSessionDetail', { patrolSessionId: session.id });
    return (
      <PatrolActionRow
        title={session.routeName}
        details={`${formatScanProgress(session)}, ${text} ${caption}`}
        isWarning={isPatrolOverdue(session, now)}
        onPress={showSession}>
        <ActionButton label="Continue" isCompact onPress={showSession} />
      </PatrolActionRow>
    );
  }

  const nextPatrol = items.find(isAwaitingPatrol);
  if (nextPatrol) return <NextPatrolRow scheduledPatrol={nextPatrol} now={now} />;
  return (
    <PatrolActionRow
      title="Rounds"
      details="None due in the next 24 hours"
      onPress={() => navigation.navigate('ScheduledPatrols')}
    />
  );
}
