import { findScan } from '@gatebook/domain/patrols';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import CheckpointList from './CheckpointList';
import { deletePatrolSession, endPatrol, removePatrolScan } from '../../api/patrolSessions';
import { patrolSessionCollection } from '../../caching/patrolQueries';
import { useStores } from '../../contexts/storesContext';
import { useServerWrite } from '../../hooks/useServerWrite';
import AppText from '../common/AppText';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import ReasonDialog from '../common/ReasonDialog';

/** The checkpoints of `session` with a supervisor's controls. Each change requires a `reason`. */
export default function PatrolCorrections({ session }) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const { saveRecord, deleteRecord } = useServerWrite();
  const [dialogProps, setDialogProps] = useState(null);

  function correctCheckpoint(checkpoint) {
    if (!findScan(session, checkpoint.id)) {
      navigation.navigate('AddPatrolScan', { session, checkpoint });
      return;
    }
    setDialogProps({
      title: 'Remove this scan?',
      message: `${checkpoint.name} will count as not scanned.`,
      confirmLabel: 'Remove scan',
      isDestructive: true,
      onSubmit: (reason) =>
        saveRecord(patrolSessionCollection, (client) =>
          removePatrolScan(client, session.id, { checkpointId: checkpoint.id, reason })
        ),
    });
  }

  function requestPatrolEnd() {
    setDialogProps({
      title: 'End this patrol?',
      message: `Scans that ${session.guardName} has already made without signal will still count.`,
      confirmLabel: 'End patrol',
      onSubmit: (reason) =>
        saveRecord(patrolSessionCollection, (client) => endPatrol(client, session.id, { reason })),
    });
  }

  function requestDeletion() {
    setDialogProps({
      title: 'Delete this patrol?',
      message: 'It will leave the history and the reports. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      async onSubmit(reason) {
        await deleteRecord(patrolSessionCollection, session.id, (client) =>
          deletePatrolSession(client, session.id, { reason, expectedStatus: session.status })
        );
        navigation.goBack();
        feedback.showMessage('Patrol deleted');
      },
    });
  }

  return (
    <>
      <CheckpointList session={session} onPressCheckpoint={correctCheckpoint} />
      <AppText variant="secondary">Tap a checkpoint to add or remove its scan.</AppText>
      <Panel>
        {!session.endedAt && (
          <MenuRow
            title="End patrol"
            icon="stop-circle-outline"
            tone="amber"
            isCommand
            onPress={requestPatrolEnd}
          />
        )}
        <MenuRow
          title="Delete patrol"
          icon="trash-outline"
          tone="red"
          isCommand
          onPress={requestDeletion}
        />
      </Panel>
      {dialogProps && <ReasonDialog {...dialogProps} onClose={() => setDialogProps(null)} />}
    </>
  );
}
