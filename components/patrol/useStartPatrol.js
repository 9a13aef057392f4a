import { getCompletionStatus } from '@gatebook/domain/patrols';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { formatCheckpointCount } from './patrolText';
import { createOpenPatrolSessionsQuery } from '../../caching/patrolQueries';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildEndPatrolAction, buildStartPatrolAction } from '../../offline/patrolActions';
import { formatDuration } from '../../utils/dates';

/** The signed-in user's open patrol session at the site, if they have one. */
export function useOwnOpenPatrol() {
  const { user, site } = useSession();
  const sessions = useCachedRecords(useMemo(() => createOpenPatrolSessionsQuery(site), [site]));
  return sessions.find((session) => session.guardId === user.id);
}

/**
 * Returns the press handler `(patrolRoute, nextScheduledPatrol)`, which starts a patrol after a
 * confirmation. `nextScheduledPatrol` is undefined for a route that has none.
 */
export function useStartPatrol() {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { outbox, feedback, clock } = useStores();
  const { formatTimestamp } = useSiteTime();
  const ownSession = useOwnOpenPatrol();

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

  function confirmPatrolStart({ name, checkpoints, maxDurationMin }, nextScheduledPatrol) {
    const earlyStartText =
      clock.getTimestamp() < nextScheduledPatrol?.opensAt
        ? ` This will be an extra patrol: the next round can start from ${formatTimestamp(nextScheduledPatrol.opensAt)}.`
        : '';
    return feedback.requestConfirmation({
      title: `Start ${name}?`,
      message: `Scan ${formatCheckpointCount(checkpoints)} within ${formatDuration(maxDurationMin)}.${earlyStartText}`,
      confirmLabel: 'Start patrol',
    });
  }

  const [startPatrol] = useCommand(async (patrolRoute, nextScheduledPatrol) => {
    if (ownSession && !getCompletionStatus(ownSession)) {
      await confirmPatrolResume();
      return;
    }
    if (!(await confirmPatrolStart(patrolRoute, nextScheduledPatrol))) return;
    const id = createId();
    const now = clock.getTimestamp();
    if (ownSession) await outbox.enqueueAction(buildEndPatrolAction(ownSession, now));
    await outbox.enqueueAction(buildStartPatrolAction(id, patrolRoute, now));
    showSession(id);
  });

  return startPatrol;
}
