import { canCloseIncident } from '@gatebook/domain/incidents';
import { useMemo } from 'react';

import CloseIncidentButton from './CloseIncidentButton';
import IncidentMenu from './IncidentMenu';
import IncidentSummary from './IncidentSummary';
import { createIncidentQuery } from '../../caching/incidentQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';

export default function IncidentDetailScreen({ route }) {
  const { incidentId } = route.params;
  const { user, site } = useSession();
  const result = useQuery(useMemo(() => createIncidentQuery(site, incidentId), [site, incidentId]));

  return (
    <Screen title="Incident">
      <RecordLoader result={result} recordName="incident">
        {(incident) => (
          <>
            <ScrollContent onRefresh={result.refreshQuery}>
              <IncidentSummary incident={incident} />
              <IncidentMenu incident={incident} />
            </ScrollContent>
            {canCloseIncident(user, incident) && (
              <ScreenFooter>
                <CloseIncidentButton incident={incident} />
              </ScreenFooter>
            )}
          </>
        )}
      </RecordLoader>
    </Screen>
  );
}
