import { hasRole } from '@gatebook/domain/roles';

import CheckpointList from './CheckpointList';
import PatrolCorrections from './PatrolCorrections';
import PatrolProgress from './PatrolProgress';
import { getPatrolBadge } from './patrolText';
import { useSession } from '../../hooks/useSession';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import DetailPanel from '../common/DetailPanel';
import RecordHeading from '../common/RecordHeading';
import ScrollContent from '../common/ScrollContent';
import FlagNotices from '../review/FlagNotices';

/** The result of an ended patrol session, or a supervisor's view of another guard's open one. */
export default function PatrolRecord({ session, onRefresh }) {
  const { user } = useSession();
  const { formatTimestamp, formatDate, getDate } = useSiteTime();
  const now = useNow();
  const { guardName, startedAt, endedAt, endedByName } = session;
  const endCause = endedByName ? `by ${endedByName}` : 'when another patrol started';

  return (
    <ScrollContent onRefresh={onRefresh}>
      <RecordHeading
        title={guardName}
        subtitle={formatDate(getDate(startedAt))}
        badge={getPatrolBadge(session, now)}
      />
      <FlagNotices flags={session.flags} />
      <PatrolProgress session={session} />
      <DetailPanel rows={{ Ended: endedAt && `${formatTimestamp(endedAt)} ${endCause}` }} />
      {hasRole(user, 'supervisor') && !session.isPending ? (
        <PatrolCorrections session={session} />
      ) : (
        <CheckpointList session={session} />
      )}
    </ScrollContent>
  );
}
