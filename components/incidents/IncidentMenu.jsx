import { canDeleteIncident, canEditIncident } from '@gatebook/domain/incidents';
import { useNavigation } from '@react-navigation/native';

import { useStores } from '../../contexts/storesContext';
import { useSession } from '../../hooks/useSession';
import { buildDeleteIncidentAction } from '../../offline/incidentActions';
import DeleteRow from '../common/DeleteRow';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

export default function IncidentMenu({ incident }) {
  const navigation = useNavigation();
  const { outbox } = useStores();
  const { user } = useSession();

  function deleteIncident() {
    navigation.goBack();
    return outbox.submitAction(buildDeleteIncidentAction(incident));
  }

  // canEditIncident implies canDeleteIncident, so this check covers both rows.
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
      <DeleteRow recordName="incident" onDelete={deleteIncident} />
    </Panel>
  );
}
