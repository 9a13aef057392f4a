import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { getMatchBadge } from './watchlistLabels';
import { createWatchlistMatchListQuery } from '../../caching/watchlistQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';

export default function WatchlistMatches() {
  const navigation = useNavigation();
  const { site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const result = useQuery(useMemo(() => createWatchlistMatchListQuery(site), [site]));

  return (
    <RecordList
      result={result}
      emptyState={{
        title: 'No matches yet',
        hint: "When a visitor matches an entry, the guard's decision shows here.",
      }}
      renderRecord={(match) => (
        <RecordCard
          title={match.visitorName}
          subtitle={joinParts(formatTimestamp(match.occurredAt), ...match.entryReasons)}
          badges={[getMatchBadge(match)]}
          onPress={() => navigation.navigate('WatchlistMatchDetail', { matchId: match.id })}
        />
      )}
    />
  );
}
