import { canCloseIncident } from '@gatebook/domain/incidents';
import { useMemo } from 'react';

import CloseIncidentButton from './CloseIncidentButton';
import IncidentFacts from './IncidentFacts';
import IncidentMenu from './IncidentMenu';
import { createIncidentQuery } from '../../caching/incidentQueries';
import { useQuery } from '../../stores/useQuery';
import { useSession } from '../../stores/useSession';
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
            <ScrollContent onRefresh={result.refresh}>
              <IncidentFacts incident={incident} />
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
