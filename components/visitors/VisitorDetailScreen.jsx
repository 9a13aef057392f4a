import { useMemo } from 'react';

import VisitorSummary from './VisitorSummary';
import { createVisitorQuery } from '../../caching/visitorQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import VisitList from '../visits/VisitList';
import { useVisitList } from '../visits/useVisits';

export default function VisitorDetailScreen({ navigation, route }) {
  const { visitorId } = route.params;
  const { site } = useSession();
  const visitorResult = useQuery(
    useMemo(() => createVisitorQuery(site, visitorId), [site, visitorId])
  );
  const visitsResult = useVisitList({ visitorId });

  return (
    <Screen title="Visitor">
      <RecordLoader result={visitorResult} recordName="visitor">
        {(visitor) => (
          <VisitList
            result={visitsResult}
            header={<VisitorSummary visitor={visitor} hasVisits={visitsResult.items.length > 0} />}
            emptyState={{ title: 'No visits', hint: 'Walk-ins and bookings appear here.' }}
            onSelectVisit={(visit) => navigation.navigate('VisitDetail', { visitId: visit.id })}
          />
        )}
      </RecordLoader>
    </Screen>
  );
}
