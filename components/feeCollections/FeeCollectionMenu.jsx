import { isWaived } from '@gatebook/domain/feeCollections';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { correctFeeCollection, deleteFeeCollection } from '../../api/feeCollections';
import { collectedFeeCollection } from '../../caching/feeCollectionQueries';
import { useStores } from '../../contexts/storesContext';
import { useServerWrite } from '../../hooks/useServerWrite';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import ReasonDialog from '../common/ReasonDialog';

/** A supervisor's commands for a fee collection that the server has. */
export default function FeeCollectionMenu({ feeCollection }) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const { saveRecord, deleteRecord } = useServerWrite();
  const [dialog, setDialog] = useState(null);
  const { id, visitId, flags = [] } = feeCollection;
  const otherMethod = feeCollection.method === 'cash' ? 'card' : 'cash';

  const correctionDialog = {
    title: `Change this payment to ${otherMethod}?`,
    confirmLabel: 'Change',
    async onSubmit(reason) {
      await saveRecord(collectedFeeCollection, (client) =>
        correctFeeCollection(client, id, { method: otherMethod, reason })
      );
      feedback.showMessage('Payment changed');
    },
  };

  const deletionDialog = {
    title: 'Delete this payment?',
    message:
      "For a mistake or a refund. It leaves the guard's takings, and stays in the audit log.",
    confirmLabel: 'Delete',
    isDestructive: true,
    async onSubmit(reason) {
      await deleteRecord(collectedFeeCollection, id, (client) =>
        deleteFeeCollection(client, id, reason)
      );
      feedback.showMessage('Payment deleted');
      navigation.goBack();
    },
  };

  return (
    <>
      <Panel>
        {!flags.includes('visit_missing') && (
          <MenuRow
            title="Open visit"
            icon="log-in-outline"
            onPress={() => navigation.navigate('VisitDetail', { visitId })}
          />
        )}
        {!isWaived(feeCollection) && (
          <MenuRow
            title={`Change to ${otherMethod}`}
            icon="swap-horizontal-outline"
            tone="amber"
            isCommand
            onPress={() => setDialog(correctionDialog)}
          />
        )}
        <MenuRow
          title="Delete payment"
          icon="trash-outline"
          tone="red"
          isCommand
          onPress={() => setDialog(deletionDialog)}
        />
      </Panel>
      {dialog && <ReasonDialog {...dialog} onClose={() => setDialog(null)} />}
    </>
  );
}
