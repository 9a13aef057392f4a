import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { buildCloseIncidentAction } from '../../offline/incidentActions';
import ActionButton from '../common/ActionButton';

export default function CloseIncidentButton({ incident }) {
  const { outbox, feedback } = useStores();

  const [closeIncident] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Close this incident?',
      message: 'It can no longer be edited or reopened.',
      confirmLabel: 'Close incident',
    });
    if (!isConfirmed) return;
    const actionResult = await outbox.submitAction(buildCloseIncidentAction(incident));
    feedback.showSuccessMessage('Incident closed', actionResult);
  });

  return <ActionButton label="Close incident" onPress={closeIncident} />;
}
