import { canCloseIncident, formatIncidentReference } from '@gatebook/domain/incidents';
import { useMemo } from 'react';

import IncidentMenu from './IncidentMenu';
import IncidentSummary from './IncidentSummary';
import IncidentTimeline from './IncidentTimeline';
import { createIncidentQuery } from '../../caching/incidentQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';

export default function IncidentDetailScreen({ navigation, route }) {
  const { incidentId } = route.params;
  const { user, site } = useSession();
  const result = useQuery(useMemo(() => createIncidentQuery(site, incidentId), [site, incidentId]));

  return (
    <Screen title={formatIncidentReference(result.items[0] ?? {})}>
      <RecordLoader result={result} recordName="incident">
        {(incident) => (
          <>
            <ScrollContent onRefresh={result.refreshQuery}>
              <IncidentSummary incident={incident} />
              <IncidentTimeline incident={incident} />
              <IncidentMenu incident={incident} />
            </ScrollContent>
            <ScreenFooter>
              <ButtonRow>
                <ActionButton
                  label="Add comment"
                  variant={canCloseIncident(user, incident) ? 'secondary' : 'primary'}
                  onPress={() => navigation.navigate('IncidentComment', { incident })}
                />
                {canCloseIncident(user, incident) && (
                  <ActionButton
                    label="Close incident"
                    onPress={() => navigation.navigate('CloseIncident', { incident })}
                  />
                )}
              </ButtonRow>
            </ScreenFooter>
          </>
        )}
      </RecordLoader>
    </Screen>
  );
}
