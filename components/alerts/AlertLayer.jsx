import { useEffect, useState } from 'react';

import AlertBanner from './AlertBanner';
import { isAudibleAlert } from './alertRules';
import { useInterruptingAlerts } from './useInterruptingAlerts';
import { useServices, useStores } from '../../contexts/storesContext';
import { useAlerts, useAlertViewer } from '../../hooks/useAlerts';
import { isDeviceMuted } from '../../stores/sos';

/**
 * Shows the most urgent alert and plays the alarm. It is a sibling of the navigator and of the
 * portal host, so it is visible with any dialog or sheet, and it neither covers nor unmounts one.
 */
export default function AlertLayer() {
  const { alarm } = useServices();
  const { clock } = useStores();
  const { openAlerts } = useAlerts();
  const viewer = useAlertViewer();
  // Nobody can acknowledge on a locked device, so it only stops its own sound.
  const [silencedIds, setSilencedIds] = useState([]);

  const alerts = useInterruptingAlerts();
  const isAlarmOn =
    !isDeviceMuted(openAlerts, viewer, clock.getTimestamp()) &&
    alerts.some((alert) => isAudibleAlert(alert, viewer) && !silencedIds.includes(alert.id));

  useEffect(() => (isAlarmOn ? alarm.startAlarm() : undefined), [alarm, isAlarmOn]);

  if (alerts.length === 0) return null;
  return (
    <AlertBanner
      key={alerts[0].id}
      alert={alerts[0]}
      otherAlertCount={alerts.length - 1}
      onSilence={isAlarmOn ? () => setSilencedIds(alerts.map(({ id }) => id)) : undefined}
    />
  );
}
