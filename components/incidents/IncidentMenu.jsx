import { canDeleteIncident, canEditIncident } from '@gatebook/domain/incidents';
import { useNavigation } from '@react-navigation/native';

import DeleteIncidentRow from './DeleteIncidentRow';
import ShareIncidentRow from './ShareIncidentRow';
import { useSession } from '../../hooks/useSession';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

export default function IncidentMenu({ incident }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const canEdit = canEditIncident(user, incident);
  const canDelete = canDeleteIncident(user, incident);
  const isSent = Boolean(incident.referenceNumber);

  if (!isSent && !canEdit && !canDelete) return null;
  return (
    <Panel>
      {isSent && <ShareIncidentRow incident={incident} />}
      {canEdit && (
        <MenuRow
          title="Edit incident"
          icon="create-outline"
          onPress={() => navigation.navigate('EditIncident', { incident })}
        />
      )}
      {canDelete && <DeleteIncidentRow incident={incident} />}
    </Panel>
  );
}
