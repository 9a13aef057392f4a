import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { getMatchBadge, getMatchHeading } from './watchlistLabels';
import { createWatchlistMatchListQuery } from '../../caching/watchlistQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSession } from '../../hooks/useSession';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import Panel from '../common/Panel';
import { getBadgeText } from '../common/badgeText';

/** Renders the watchlist match of `visit`, if any, including a pending admission or denial. */
export default function VisitWatchlistMatch({ visit }) {
  const navigation = useNavigation();
  const { site } = useSession();
  const cachedMatches = useCachedRecords(
    useMemo(() => createWatchlistMatchListQuery(site), [site])
  );

  // Only a pending check-in has `watchlistAdmission`, and its match has no ID yet.
  if (visit.watchlistAdmission?.isNotThisPerson) {
    return <Notice tone="grey" text="Possible match: not this person" />;
  }
  if (visit.watchlistAdmission) {
    const text = `Admitted despite a watchlist match: ${visit.watchlistAdmission.reason}`;
    return <Notice tone="red" icon="hand-left-outline" text={text} />;
  }

  const match = visit.watchlistMatch ?? cachedMatches.find(({ visitId }) => visitId === visit.id);
  if (!match) return null;
  return (
    <Panel>
      <MenuRow
        {...getMatchHeading([match])}
        hint={getBadgeText(getMatchBadge(match))}
        onPress={() => navigation.navigate('WatchlistMatchDetail', { matchId: match.id })}
      />
    </Panel>
  );
}
