import { getCompletionStatus } from '@gatebook/domain/patrols';
import { needsPatrolStart } from '@gatebook/domain/scheduledPatrols';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { formatCheckpointCount } from './patrolText';
import { createOpenPatrolSessionsQuery } from '../../caching/patrolQueries';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { getOfflineState } from '../../offline/applyPendingActions';
import { buildEndPatrolAction, buildStartPatrolAction } from '../../offline/patrolActions';
import { formatDuration } from '../../utils/dates';
import { selectCurrentScheduledPatrols } from '../scheduledPatrols/useScheduledPatrols';

/** The signed-in user's open patrol session at the site, if they have one. */
export function useOwnOpenPatrol() {
  const { user, site } = useSession();
  const sessions = useCachedRecords(useMemo(() => createOpenPatrolSessionsQuery(site), [site]));
  return sessions.find((session) => session.guardId === user.id);
}

/** Returns the press handler `(patrolRoute)`, which starts a patrol after a confirmation. */
export function useStartPatrol() {
  const navigation = useNavigation();
  const { createId } = useServices();
  const stores = useStores();
  const { outbox, feedback, clock } = stores;
  const { site } = useSession();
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

  function confirmPatrolStart({ id, name, checkpoints, maxDurationMin }) {
    const now = clock.getTimestamp();
    // Not derived in a render, because each route has a button that calls this hook.
    const { items } = selectCurrentScheduledPatrols(getOfflineState(stores), site, now);
    const nextScheduledPatrol = items.find(
      (item) => item.routeId === id && needsPatrolStart(item, now)
    );
    const earlyStartText =
      now < nextScheduledPatrol?.opensAt
        ? ` This will be an extra patrol: the next round can start from ${formatTimestamp(nextScheduledPatrol.opensAt)}.`
        : '';
    return feedback.requestConfirmation({
      title: `Start ${name}?`,
      message: `Scan ${formatCheckpointCount(checkpoints)} within ${formatDuration(maxDurationMin)}.${earlyStartText}`,
      confirmLabel: 'Start patrol',
    });
  }

  const [startPatrol] = useCommand(async (patrolRoute) => {
    if (ownSession && !getCompletionStatus(ownSession)) {
      await confirmPatrolResume();
      return;
    }
    if (!(await confirmPatrolStart(patrolRoute))) return;
    if (ownSession) {
      // Ending it now would add the time between the two patrols to its duration.
      const { scannedAt } = ownSession.scans.at(-1);
      await outbox.enqueueAction(buildEndPatrolAction(ownSession, scannedAt));
    }
    const id = createId();
    await outbox.enqueueAction(buildStartPatrolAction(id, patrolRoute, clock.getTimestamp()));
    showSession(id);
  });

  return startPatrol;
}
