import { useNavigation } from '@react-navigation/native';

import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';

const CAUSES_BY_TYPE = {
  critical_incident: {
    name: 'incident',
    screen: 'IncidentDetail',
    getParams: (incidentId) => ({ incidentId }),
  },
  watchlist_admission: {
    name: 'match',
    screen: 'WatchlistMatchDetail',
    getParams: (matchId) => ({ matchId }),
  },
  evacuation: { name: 'roll call', screen: 'RollCall', isOnlyWhileOpen: true },
};

/** It does not switch to the alert's site, because that would unmount any open form. */
export default function AlertCauseButton({ alert }) {
  const navigation = useNavigation();
  const { site } = useSession();
  const cause = CAUSES_BY_TYPE[alert.type];

  if (!cause || (cause.isOnlyWhileOpen && alert.status !== 'open')) return null;
  if (alert.siteId !== site.id) {
    return <Notice tone="grey" text={`Switch to ${alert.siteName} to open the ${cause.name}`} />;
  }
  return (
    <ActionButton
      label={`Open the ${cause.name}`}
      variant="secondary"
      onPress={() => navigation.navigate(cause.screen, cause.getParams?.(alert.causeId))}
    />
  );
}
