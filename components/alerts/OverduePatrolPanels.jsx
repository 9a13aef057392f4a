import { formatLastScan, formatUnstartedPatrols } from './alertText';
import { useAlertTimeFormatter } from '../../hooks/useAlerts';
import { joinParts } from '../../utils/text';
import DetailPanel from '../common/DetailPanel';

/** What a `patrol_overdue` alert covers. */
export default function OverduePatrolPanels({ alert }) {
  const formatTime = useAlertTimeFormatter(alert);
  const contactLines = alert.deviceContacts.map(({ deviceName, lastContactAt }) =>
    joinParts(deviceName, formatTime(lastContactAt))
  );

  return (
    <>
      {alert.overduePatrols.unfinishedPatrols.map((patrol) => (
        <DetailPanel
          key={patrol.patrolSessionId}
          rows={{
            'Not finished in time': patrol.guardName,
            Started: formatTime(patrol.startedAt),
            'Last scan': formatLastScan(patrol, formatTime) ?? 'None',
          }}
        />
      ))}
      <DetailPanel
        rows={{
          'Not started in time': formatUnstartedPatrols(alert.overduePatrols, formatTime),
          'Last device contact': contactLines.join('\n') || 'None',
        }}
      />
    </>
  );
}
