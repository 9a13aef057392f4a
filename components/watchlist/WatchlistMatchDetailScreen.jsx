import { useMemo } from 'react';

import { describeMatchedFields, getMatchBadge } from './watchlistLabels';
import { createWatchlistMatchQuery } from '../../caching/watchlistQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import DetailPanel from '../common/DetailPanel';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import Panel from '../common/Panel';
import RecordHeading from '../common/RecordHeading';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import FlagNotices from '../review/FlagNotices';

const FLAGGED_EXPLANATIONS = {
  arrival:
    "The server found an entry that the guard's device did not show. The device may have been offline when the entry was added.",
  matched_after_edit: 'The name, contact or plate was changed to a listed one after the check-in.',
  listed_on_site: 'This visitor was already on site when the entry was added or changed.',
};
const USER_LABELS = { matched_after_edit: 'Edited by', listed_on_site: 'Listed by' };

export default function WatchlistMatchDetailScreen({ navigation, route }) {
  const { matchId } = route.params;
  const { site } = useSession();
  const { formatTimestamp } = useSiteTime();
  const result = useQuery(useMemo(() => createWatchlistMatchQuery(site, matchId), [site, matchId]));

  return (
    <Screen title="Watchlist match">
      <RecordLoader result={result} recordName="match">
        {(match) => (
          <ScrollContent onRefresh={result.refreshQuery}>
            <RecordHeading title={match.visitorName} badge={getMatchBadge(match)} />
            {match.isFlagged && (
              <Notice tone="red" text={FLAGGED_EXPLANATIONS[match.kind ?? 'arrival']} />
            )}
            <FlagNotices flags={match.flags} />
            <DetailPanel
              rows={{
                'Listed for': match.entryReasons.join('\n'),
                Match: describeMatchedFields(match),
                Plate: match.plate,
              }}
            />
            <DetailPanel
              rows={{
                Time: formatTimestamp(match.occurredAt),
                [USER_LABELS[match.kind] ?? 'Guard']: match.guardName,
                "Guard's reason": match.admissionReason,
              }}
            />
            {!match.isPending && (
              <Panel>
                {match.visitId && (
                  <MenuRow
                    title="Open visit"
                    icon="log-in-outline"
                    tone="indigo"
                    onPress={() => navigation.navigate('VisitDetail', { visitId: match.visitId })}
                  />
                )}
                <MenuRow
                  title="Open visitor"
                  icon="person-outline"
                  tone="violet"
                  onPress={() =>
                    navigation.navigate('VisitorDetail', { visitorId: match.visitorId })
                  }
                />
              </Panel>
            )}
          </ScrollContent>
        )}
      </RecordLoader>
    </Screen>
  );
}
