import { useNavigation } from '@react-navigation/native';

import { formatScanProgress, getPatrolBadge } from './patrolText';
import { useSession } from '../../stores/useSession';
import { useSiteTime } from '../../stores/useSiteTime';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';

export default function PatrolSessionCard({ session, now }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { today, getDate, formatDate, formatTime } = useSiteTime();
  const date = getDate(session.startedAt);
  const guardName = session.guardId === user.id ? null : session.guardName;
  return (
    <RecordCard
      title={session.routeName}
      subtitle={joinParts(guardName, formatScanProgress(session))}
      badges={[getPatrolBadge(session, now)]}
      figure={formatTime(session.startedAt)}
      figureCaption={date === today ? null : formatDate(date)}
      onPress={() => navigation.navigate('PatrolSessionDetail', { patrolSessionId: session.id })}
    />
  );
}
