import { hasRole } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';

import { getRollCallDetailRows } from './rollCallLabels';
import { deleteRollCall, separateRollCall } from '../../api/rollCalls';
import { rollCallCollection } from '../../caching/rollCallQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import DetailPanel from '../common/DetailPanel';
import { useDeleteCommand } from '../common/useDeleteCommand';

/** One roll call of `evacuation`, with a supervisor's actions. */
export default function AssemblyPointDetail({ evacuation, rollCall }) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const { user } = useSession();
  const { formatTimestamp } = useSiteTime();
  const { saveRecord, deleteRecord } = useServerWrite();
  const { id } = rollCall;
  const otherRollCall = evacuation.rollCalls.find((other) => other.id !== id);

  const requestDeletion = useDeleteCommand({
    recordName: 'roll call',
    async onDelete() {
      if (otherRollCall) navigation.setParams({ rollCallId: otherRollCall.id });
      await deleteRecord(rollCallCollection, id, (client) => deleteRollCall(client, id));
      if (!otherRollCall) navigation.goBack();
    },
  });

  const [requestSeparation, isSeparating] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Separate this roll call?',
      message: 'It becomes a record of its own, and its marks no longer count here.',
      confirmLabel: 'Separate',
    });
    if (!isConfirmed) return;
    navigation.setParams({ rollCallId: otherRollCall.id });
    await saveRecord(rollCallCollection, (client) => separateRollCall(client, id));
    feedback.showMessage('Roll call separated');
  });

  return (
    <>
      <DetailPanel rows={getRollCallDetailRows(evacuation, rollCall, formatTimestamp)} />
      {hasRole(user, 'supervisor') && !rollCall.isPending && (
        <ButtonRow>
          {otherRollCall && (
            <ActionButton
              label="Separate"
              variant="secondary"
              isCompact
              isBusy={isSeparating}
              onPress={requestSeparation}
            />
          )}
          <ActionButton
            label="Delete roll call"
            variant="destructive"
            isCompact
            onPress={requestDeletion}
          />
        </ButtonRow>
      )}
    </>
  );
}
