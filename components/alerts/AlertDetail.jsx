import AlertCauseButton from './AlertCauseButton';
import OverduePatrolPanels from './OverduePatrolPanels';
import {
  formatLastScan,
  formatPosition,
  formatSeconds,
  getAlertBadge,
  getAlertContact,
  getAlertTitle,
} from './alertText';
import { useAlertTimeFormatter } from '../../hooks/useAlerts';
import { useDialer } from '../../hooks/useDialer';
import { joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import DetailPanel from '../common/DetailPanel';
import RecordHeading from '../common/RecordHeading';

export default function AlertDetail({ alert }) {
  const formatTime = useAlertTimeFormatter(alert);
  const callNumber = useDialer();
  const contact = getAlertContact(alert);

  function formatStep(timestamp, userName, seconds = null) {
    if (!timestamp) return null;
    const delayText = seconds !== null && `after ${formatSeconds(seconds)}`;
    return joinParts(userName, formatTime(timestamp), delayText);
  }

  return (
    <>
      <RecordHeading
        title={getAlertTitle(alert)}
        subtitle={alert.siteName}
        badge={{ ...getAlertBadge(alert), isPending: alert.isPending }}
      />
      {alert.overduePatrols && <OverduePatrolPanels alert={alert} />}
      <DetailPanel
        rows={{
          Raised: formatStep(alert.raisedAt),
          [alert.isFromLockedDevice ? 'Device last used by' : 'Raised by']: alert.raisedByName,
          'Last scan': formatLastScan(alert, formatTime),
          Position: formatPosition(alert),
          'Reported safe': formatStep(alert.safeAt),
        }}
      />
      <DetailPanel
        rows={{
          'Reached the server': formatStep(alert.receivedAt),
          'Seen by': alert.acknowledgements
            .map(({ acknowledgedAt, userName }) => formatStep(acknowledgedAt, userName))
            .join('\n'),
          Acknowledged: formatStep(
            alert.acknowledgedAt,
            alert.acknowledgedByName,
            alert.secondsToAcknowledge
          ),
          Resolved: formatStep(alert.resolvedAt, alert.resolvedByName, alert.secondsToResolve),
        }}
      />
      {Boolean(contact.phone) && (
        <ActionButton
          label={`Call ${contact.name}`}
          icon="call-outline"
          variant="secondary"
          onPress={() => callNumber(contact.phone)}
        />
      )}
      <AlertCauseButton alert={alert} />
    </>
  );
}
