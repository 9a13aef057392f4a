import { useNavigation } from '@react-navigation/native';

import { formatScanProgress, getPatrolBadge } from './patrolText';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';
import { getTimeFigureProps } from '../common/timeFigure';

export default function PatrolSessionCard({ session, now }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const siteTime = useSiteTime();
  const guardName = session.guardId === user.id ? null : session.guardName;
  return (
    <RecordCard
      title={session.routeName}
      subtitle={joinParts(guardName, formatScanProgress(session))}
      badges={[getPatrolBadge(session, now)]}
      {...getTimeFigureProps(session.startedAt, siteTime)}
      onPress={() => navigation.navigate('PatrolSessionDetail', { patrolSessionId: session.id })}
    />
  );
}
