import { useStores } from '../../contexts/storesContext';
import { buildCloseIncidentAction } from '../../offline/incidentActions';
import { useCommand } from '../../stores/useCommand';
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
    const outcome = await outbox.submitAction(buildCloseIncidentAction(incident));
    feedback.showOutcome('Incident closed', outcome);
  });

  return <ActionButton label="Close incident" onPress={closeIncident} />;
}
