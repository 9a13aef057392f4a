import { useMemo } from 'react';

import AlertCard from './AlertCard';
import OpenAlertList from './OpenAlertList';
import { createResolvedAlertsQuery } from '../../caching/alertQueries';
import { useAlerts } from '../../hooks/useAlerts';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import SectionTitle from '../common/SectionTitle';

export default function AlertsScreen() {
  const { site } = useSession();
  const { openAlerts } = useAlerts();
  const result = useQuery(useMemo(() => createResolvedAlertsQuery(site), [site]));

  return (
    <Screen title="Alerts">
      <RecordList
        result={result}
        header={
          <>
            <OpenAlertList alerts={openAlerts} />
            <SectionTitle title="Past alerts" />
          </>
        }
        emptyState={{
          title: 'No past alerts',
          hint: 'An alert is listed here, with its response times, once a supervisor resolves it.',
        }}
        renderRecord={(alert) => <AlertCard alert={alert} />}
      />
    </Screen>
  );
}
