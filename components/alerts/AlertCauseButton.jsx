import { useNavigation } from '@react-navigation/native';

import ActionButton from '../common/ActionButton';

const WATCHLIST_MATCH_CAUSE = {
  name: 'match',
  screen: 'WatchlistMatchDetail',
  getParams: (matchId) => ({ matchId }),
};

const CAUSES_BY_TYPE = {
  critical_incident: {
    name: 'incident',
    screen: 'IncidentDetail',
    getParams: (incidentId) => ({ incidentId }),
  },
  watchlist_admission: WATCHLIST_MATCH_CAUSE,
  watchlist_on_site: WATCHLIST_MATCH_CAUSE,
  patrol_overdue: { name: 'rounds', screen: 'ScheduledPatrols' },
  understaffed: { name: 'time clock', screen: 'TimeClockReview' },
  evacuation: { name: 'roll call', screen: 'RollCall', isOnlyWhileOpen: true },
};

/** An unfinished patrol takes precedence, and its route may have no scheduled patrols. */
function getCause({ type, overduePatrols }) {
  const patrolSessionId = overduePatrols?.unfinishedPatrols.at(-1)?.patrolSessionId;
  if (!patrolSessionId) return CAUSES_BY_TYPE[type];
  return { name: 'patrol', screen: 'PatrolSessionDetail', getParams: () => ({ patrolSessionId }) };
}

export default function AlertCauseButton({ alert }) {
  const navigation = useNavigation();
  const cause = getCause(alert);

  if (!cause || (cause.isOnlyWhileOpen && alert.status !== 'open')) return null;
  const params = { ...cause.getParams?.(alert.causeId), viewedSiteId: alert.siteId };
  return (
    <ActionButton
      label={`Open the ${cause.name}`}
      variant="secondary"
      onPress={() => navigation.navigate(cause.screen, params)}
    />
  );
}
