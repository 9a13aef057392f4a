import { useMemo } from 'react';

import AlertDetail from './AlertDetail';
import AlertFooter from './AlertFooter';
import { createAlertQuery } from '../../caching/alertQueries';
import { useAlerts } from '../../hooks/useAlerts';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';

export default function AlertDetailScreen({ route }) {
  const { alertId } = route.params;
  const { site } = useSession();
  const openAlert = useAlerts().openAlerts.find(({ id }) => id === alertId);
  const result = useQuery(useMemo(() => createAlertQuery(site, alertId), [site, alertId]));

  return (
    <Screen title="Alert">
      <RecordLoader
        result={openAlert ? { ...result, items: [openAlert] } : result}
        recordName="alert">
        {(alert) => (
          <>
            <ScrollContent onRefresh={result.refreshQuery}>
              <AlertDetail alert={alert} />
            </ScrollContent>
            <AlertFooter alert={alert} />
          </>
        )}
      </RecordLoader>
    </Screen>
  );
}
