import { isIncidentProtected } from '@gatebook/domain/incidents';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { buildDeleteIncidentAction } from '../../offline/incidentActions';
import DeleteRow from '../common/DeleteRow';
import MenuRow from '../common/MenuRow';
import ReasonDialog from '../common/ReasonDialog';

export default function DeleteIncidentRow({ incident }) {
  const navigation = useNavigation();
  const { outbox, feedback } = useStores();
  const { user } = useSession();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // A colleague's incident can become protected before a queued deletion is sent.
  const needsReason = isIncidentProtected(incident) || incident.reporterId !== user.id;

  function deleteIncident(reason) {
    navigation.goBack();
    return outbox.submitAction(buildDeleteIncidentAction(incident, reason));
  }

  const [deleteWithReason] = useCommand(async (reason) => {
    setIsDialogOpen(false);
    feedback.showSuccessMessage('Incident deleted', await deleteIncident(reason));
  });

  if (!needsReason) return <DeleteRow recordName="incident" onDelete={deleteIncident} />;
  return (
    <>
      <MenuRow
        title="Delete incident"
        icon="trash-outline"
        tone="red"
        isCommand
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ReasonDialog
          title="Delete this incident?"
          message="Its photos and timeline go with it. The audit log keeps the text and your reason."
          confirmLabel="Delete"
          isDestructive
          onSubmit={deleteWithReason}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
