import { hasRole } from '@gatebook/domain/roles';
import { useMemo } from 'react';

import PatrolHistoryList from './PatrolHistoryList';
import PatrolRouteCard from './PatrolRouteCard';
import PatrolSessionCard from './PatrolSessionCard';
import { useOwnOpenPatrol, useStartPatrol } from './useStartPatrol';
import {
  createOpenPatrolSessionsQuery,
  createPatrolRoutesQuery,
} from '../../caching/patrolQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useWorkingSet } from '../../hooks/useWorkingSet';
import ActionButton from '../common/ActionButton';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import SectionTitle from '../common/SectionTitle';
import SplitView from '../common/SplitView';
import { useIsTablet } from '../common/useIsTablet';
import ScheduledPatrolSection from '../scheduledPatrols/ScheduledPatrolSection';
import { useCurrentScheduledPatrols } from '../scheduledPatrols/useScheduledPatrols';

export default function PatrolScreen({ navigation }) {
  const { user, site } = useSession();
  const { items: scheduledPatrols, now } = useCurrentScheduledPatrols();
  const isTablet = useIsTablet();
  const routesResult = useWorkingSet(useMemo(() => createPatrolRoutesQuery(site), [site]));
  const { items: openSessions } = useQuery(
    useMemo(() => createOpenPatrolSessionsQuery(site), [site]),
    { isPolled: hasRole(user, 'supervisor') }
  );
  const ownSession = useOwnOpenPatrol();
  const startPatrol = useStartPatrol();

  const nextStep = hasRole(user, 'supervisor')
    ? {
        hint: 'A route lists the checkpoints that a guard scans.',
        action: { label: 'Set up routes', onPress: () => navigation.navigate('PatrolRoutes') },
      }
    : { hint: 'Ask your supervisor to add one.' };

  const historyLink = { label: 'History', onPress: () => navigation.navigate('PatrolHistory') };
  const listHeader = (
    <>
      <ScheduledPatrolSection scheduledPatrols={scheduledPatrols} now={now} />
      <SectionTitle
        title={openSessions.length > 0 ? 'On patrol now' : 'Start a patrol'}
        action={isTablet ? undefined : historyLink}
      />
      {openSessions.map((session) => (
        <PatrolSessionCard key={session.id} session={session} now={now} />
      ))}
      {openSessions.length > 0 && <SectionTitle title={ownSession ? 'Routes' : 'Start a patrol'} />}
    </>
  );

  return (
    <Screen isTabRoot>
      <SplitView sidePane={<PatrolHistoryList title="History" />}>
        <RecordList
          result={routesResult}
          header={listHeader}
          emptyState={{ title: 'No patrol routes yet', ...nextStep }}
          renderRecord={(patrolRoute) => (
            <PatrolRouteCard patrolRoute={patrolRoute} onPress={() => startPatrol(patrolRoute)} />
          )}
        />
        {ownSession && (
          <ScreenFooter>
            <ActionButton
              label="Continue patrol"
              onPress={() =>
                navigation.navigate('PatrolSessionDetail', { patrolSessionId: ownSession.id })
              }
            />
          </ScreenFooter>
        )}
      </SplitView>
    </Screen>
  );
}
