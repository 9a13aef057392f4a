import { hasRole } from '@gatebook/domain/roles';
import { useMemo } from 'react';

import RollCallDetail from './RollCallDetail';
import { deleteRollCall } from '../../api/rollCalls';
import { createRollCallQuery, rollCallCollection } from '../../caching/rollCallQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../stores/useCommand';
import { useQuery } from '../../stores/useQuery';
import { useServerWrite } from '../../stores/useServerWrite';
import { useSession } from '../../stores/useSession';
import IconButton from '../common/IconButton';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';

export default function RollCallDetailScreen({ navigation, route }) {
  const { rollCallId } = route.params;
  const { feedback } = useStores();
  const { user, site } = useSession();
  const { deleteRecord } = useServerWrite();
  const result = useQuery(useMemo(() => createRollCallQuery(site, rollCallId), [site, rollCallId]));
  const canDelete = hasRole(user, 'supervisor') && result.items.some(({ isPending }) => !isPending);

  const [confirmAndDelete] = useCommand(async () => {
    if (!(await feedback.confirmDeletion('roll call'))) return;
    await deleteRecord(rollCallCollection, rollCallId, (client) =>
      deleteRollCall(client, rollCallId)
    );
    feedback.showMessage('Roll call deleted');
    navigation.goBack();
  });

  return (
    <Screen
      title="Roll call"
      headerActions={
        canDelete && (
          <IconButton icon="trash-outline" label="Delete roll call" onPress={confirmAndDelete} />
        )
      }>
      <RecordLoader result={result} recordName="roll call">
        {(rollCall) => <RollCallDetail rollCall={rollCall} onRefresh={result.refresh} />}
      </RecordLoader>
    </Screen>
  );
}
