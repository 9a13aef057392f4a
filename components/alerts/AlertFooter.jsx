import { hasRole } from '@gatebook/domain/roles';

import AcknowledgeButton from './AcknowledgeButton';
import { needsAcknowledgement } from './alertRules';
import { useStores } from '../../contexts/storesContext';
import { useAlertViewer } from '../../hooks/useAlerts';
import { useCommand } from '../../hooks/useCommand';
import { buildResolveAlertAction } from '../../offline/alertActions';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import ScreenFooter from '../common/ScreenFooter';

export default function AlertFooter({ alert }) {
  const { clock, feedback, outbox } = useStores();
  const viewer = useAlertViewer();
  const canAcknowledge = needsAcknowledgement(alert, viewer);
  const canResolve = alert.status === 'open' && hasRole(viewer.user, 'supervisor');

  const [resolveAlert] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Resolve this alert?',
      message: 'It ends on every device, and cannot be opened again.',
      confirmLabel: 'Resolve',
    });
    if (isConfirmed)
      await outbox.enqueueAction(buildResolveAlertAction(alert, clock.getTimestamp()));
  });

  if (!canAcknowledge && !canResolve) return null;
  return (
    <ScreenFooter>
      <ButtonRow>
        {canResolve && (
          <ActionButton
            label="Resolve alert"
            variant={canAcknowledge ? 'secondary' : 'primary'}
            onPress={resolveAlert}
          />
        )}
        {canAcknowledge && <AcknowledgeButton alert={alert} />}
      </ButtonRow>
    </ScreenFooter>
  );
}
