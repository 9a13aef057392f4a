import { hasRole } from '@gatebook/domain/roles';

import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useLastSession } from '../../hooks/useSession';
import { buildAcknowledgeAlertAction } from '../../offline/alertActions';
import ActionButton from '../common/ActionButton';

/** Other props are passed to the ActionButton. */
export default function AcknowledgeButton({ alert, ...buttonProps }) {
  const { alerts, clock, feedback, outbox } = useStores();
  const { user } = useLastSession();

  const [acknowledgeAlert] = useCommand(async () => {
    await outbox.enqueueAction(buildAcknowledgeAlertAction(alert, user, clock.getTimestamp()));
    alerts.addDeviceAcknowledgement(alert.id, user.id, alert.renewalCount);
    feedback.showMessage('It stays under Emergency until it is resolved');
  });

  return (
    <ActionButton
      label={hasRole(user, 'supervisor') ? 'I am on it' : 'I have seen it'}
      variant="urgent"
      onPress={acknowledgeAlert}
      {...buttonProps}
    />
  );
}
