import { hasRole } from '@gatebook/domain/roles';
import { useMemo } from 'react';

import PatrolHistoryList from './PatrolHistoryList';
import PatrolRouteCard from './PatrolRouteCard';
import PatrolSessionCard from './PatrolSessionCard';
import { formatCheckpointCount } from './patrolText';
import {
  createOpenPatrolSessionsQuery,
  createPatrolRoutesQuery,
} from '../../caching/patrolQueries';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSiteTime';
import { useWorkingSet } from '../../hooks/useWorkingSet';
import { buildStartPatrolAction } from '../../offline/patrolActions';
import { formatDuration } from '../../utils/dates';
import ActionButton from '../common/ActionButton';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import SectionTitle from '../common/SectionTitle';
import SplitView from '../common/SplitView';
import { useIsTablet } from '../common/useIsTablet';

export default function PatrolScreen({ navigation }) {
  const { createId } = useServices();
  const { outbox, feedback, clock } = useStores();
  const { user, site } = useSession();
  const now = useNow();
  const isTablet = useIsTablet();
  const routesResult = useWorkingSet(useMemo(() => createPatrolRoutesQuery(site), [site]));
  const { items: openSessions } = useQuery(
    useMemo(() => createOpenPatrolSessionsQuery(site), [site]),
    { isPolled: hasRole(user, 'supervisor') }
  );
  const ownSession = openSessions.find((session) => session.guardId === user.id);

  function showSession(patrolSessionId) {
    navigation.navigate('PatrolSessionDetail', { patrolSessionId });
  }

  async function confirmPatrolResume() {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'You are already on patrol',
      message: `End ${ownSession.routeName} before you start another.`,
      confirmLabel: 'Continue patrol',
    });
    if (isConfirmed) showSession(ownSession.id);
  }

  const [startPatrol] = useCommand(async (patrolRoute) => {
    const { name, checkpoints, maxDurationMin } = patrolRoute;
    const isConfirmed = await feedback.requestConfirmation({
      title: `Start ${name}?`,
      message: `Scan ${formatCheckpointCount(checkpoints)} within ${formatDuration(maxDurationMin)}.`,
      confirmLabel: 'Start patrol',
    });
    if (!isConfirmed) return;
    const id = createId();
    await outbox.enqueueAction(buildStartPatrolAction(id, patrolRoute, clock.getTimestamp()));
    showSession(id);
  });

  const nextStep = hasRole(user, 'supervisor')
    ? {
        hint: 'A route lists the checkpoints that a guard scans.',
        action: { label: 'Set up routes', onPress: () => navigation.navigate('PatrolRoutes') },
      }
    : { hint: 'Ask your supervisor to add one.' };

  const historyLink = { label: 'History', onPress: () => navigation.navigate('PatrolHistory') };
  const header = (
    <>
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
          header={header}
          emptyState={{ title: 'No patrol routes yet', ...nextStep }}
          renderRecord={(patrolRoute) => (
            <PatrolRouteCard
              patrolRoute={patrolRoute}
              onPress={ownSession ? confirmPatrolResume : () => startPatrol(patrolRoute)}
            />
          )}
        />
        {ownSession && (
          <ScreenFooter>
            <ActionButton label="Continue patrol" onPress={() => showSession(ownSession.id)} />
          </ScreenFooter>
        )}
      </SplitView>
    </Screen>
  );
}
