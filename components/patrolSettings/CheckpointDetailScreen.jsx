import { useMemo } from 'react';

import CheckpointLabel from './CheckpointLabel';
import { QR_REPLACEMENT_CONFIRMATION } from './qrReplacement';
import { useLabelCommands } from './useLabelCommands';
import { deleteCheckpoint, regenerateQrValue } from '../../api/checkpoints';
import { checkpointCollection, createCheckpointQuery } from '../../caching/patrolQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useQuery } from '../../hooks/useQuery';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import DeleteRow from '../common/DeleteRow';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';

export default function CheckpointDetailScreen({ navigation, route }) {
  const { checkpointId } = route.params;
  const { feedback } = useStores();
  const { site } = useSession();
  const { saveRecord, deleteRecord } = useServerWrite();
  const result = useQuery(
    useMemo(() => createCheckpointQuery(site, checkpointId), [site, checkpointId])
  );
  const { printProps, shareProps } = useLabelCommands(result.items);

  const [replaceQrValue] = useCommand(async () => {
    if (!(await feedback.requestConfirmation(QR_REPLACEMENT_CONFIRMATION))) return;
    await saveRecord(checkpointCollection, (client) => regenerateQrValue(client, checkpointId));
    feedback.showMessage('QR code replaced. Print the new label.');
  });

  async function handleDelete() {
    await deleteRecord(checkpointCollection, checkpointId, (client) =>
      deleteCheckpoint(client, checkpointId)
    );
    navigation.goBack();
  }

  return (
    <Screen title="Checkpoint">
      <RecordLoader result={result} recordName="checkpoint">
        {(checkpoint) => (
          <>
            <ScrollContent onRefresh={result.refreshQuery}>
              <CheckpointLabel checkpoint={checkpoint} />
              <Panel>
                <MenuRow
                  title="Edit checkpoint"
                  icon="create-outline"
                  onPress={() => navigation.navigate('CheckpointForm', { checkpoint })}
                />
                <MenuRow
                  title="Replace QR code"
                  hint="If the label was copied or lost"
                  icon="refresh-outline"
                  tone="amber"
                  isCommand
                  onPress={replaceQrValue}
                />
                <DeleteRow
                  recordName="checkpoint"
                  confirmationMessage="Past patrols keep their scans."
                  onDelete={handleDelete}
                />
              </Panel>
            </ScrollContent>
            <ScreenFooter>
              <ButtonRow>
                <ActionButton
                  label="Share"
                  icon="share-outline"
                  variant="secondary"
                  {...shareProps}
                />
                <ActionButton label="Print label" icon="print-outline" {...printProps} />
              </ButtonRow>
            </ScreenFooter>
          </>
        )}
      </RecordLoader>
    </Screen>
  );
}
