import OpenPatrol from './OpenPatrol';
import PatrolRecord from './PatrolRecord';
import { usePatrolSession } from './usePatrolSession';
import { useSession } from '../../hooks/useSession';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';

export default function PatrolSessionDetailScreen({ route }) {
  const { user } = useSession();
  const result = usePatrolSession(route.params.patrolSessionId);
  return (
    <Screen title={result.items[0]?.routeName ?? 'Patrol'} hasEmergencyButton>
      <RecordLoader result={result} recordName="patrol">
        {(session) =>
          session.guardId === user.id && !session.endedAt ? (
            <OpenPatrol session={session} onRefresh={result.refreshQuery} />
          ) : (
            <PatrolRecord session={session} onRefresh={result.refreshQuery} />
          )
        }
      </RecordLoader>
    </Screen>
  );
}
