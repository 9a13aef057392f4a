import { createTextFields } from '@gatebook/domain/textFields';
import { useState } from 'react';
import { z } from 'zod';

import { useStores } from '../../contexts/storesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { buildCloseIncidentAction } from '../../offline/incidentActions';
import ActionButton from '../common/ActionButton';
import ReasonDialog from '../common/ReasonDialog';

const NOTE_FIELD = {
  schema: createTextFields(z).optionalText,
  label: 'Closing note',
};

export default function CloseIncidentButton({ incident }) {
  const { outbox, feedback } = useStores();
  const isOnline = useIsOnline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  // The dialog unmounts once the action is stored, so only the queue can keep a rejected note.
  async function closeIncident(closingNote) {
    await outbox.enqueueAction(buildCloseIncidentAction(incident, closingNote));
    feedback.showSuccessMessage('Incident closed', isOnline ? {} : { status: 'queued' });
  }

  return (
    <>
      <ActionButton label="Close incident" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ReasonDialog
          title="Close this incident?"
          message="It can no longer be edited or reopened."
          confirmLabel="Close incident"
          field={NOTE_FIELD}
          onSubmit={closeIncident}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
