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

export default function AlertCauseButton({ alert }) {
  const navigation = useNavigation();
  const cause = CAUSES_BY_TYPE[alert.type];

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
