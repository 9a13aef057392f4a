import { canDeleteIncident, canEditIncident } from '@gatebook/domain/incidents';
import { useNavigation } from '@react-navigation/native';

import { useStores } from '../../contexts/storesContext';
import { buildDeleteIncidentAction } from '../../offline/incidentActions';
import { useCommand } from '../../stores/useCommand';
import { useSession } from '../../stores/useSession';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

export default function IncidentMenu({ incident }) {
  const navigation = useNavigation();
  const { outbox, feedback } = useStores();
  const { user } = useSession();

  const [deleteIncident] = useCommand(async () => {
    if (!(await feedback.confirmDeletion('incident'))) return;
    navigation.goBack();
    const outcome = await outbox.submitAction(buildDeleteIncidentAction(incident));
    feedback.showOutcome('Incident deleted', outcome);
  });

  // Whoever can edit an incident can also delete it.
  if (!canDeleteIncident(user, incident)) return null;
  return (
    <Panel>
      {canEditIncident(user, incident) && (
        <MenuRow
          title="Edit incident"
          icon="create-outline"
          onPress={() => navigation.navigate('EditIncident', { incident })}
        />
      )}
      <MenuRow title="Delete incident" icon="trash-outline" tone="red" onPress={deleteIncident} />
    </Panel>
  );
}
