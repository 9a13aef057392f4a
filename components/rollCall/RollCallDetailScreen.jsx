import { hasRole } from '@gatebook/domain/roles';
import { useMemo } from 'react';

import RollCallDetail from './RollCallDetail';
import { deleteRollCall } from '../../api/rollCalls';
import { createRollCallQuery, rollCallCollection } from '../../caching/rollCallQueries';
import { useQuery } from '../../hooks/useQuery';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import DeleteButton from '../common/DeleteButton';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';

export default function RollCallDetailScreen({ navigation, route }) {
  const { rollCallId } = route.params;
  const { user, site } = useSession();
  const { deleteRecord } = useServerWrite();
  const result = useQuery(useMemo(() => createRollCallQuery(site, rollCallId), [site, rollCallId]));
  const canDelete = hasRole(user, 'supervisor') && result.items.some(({ isPending }) => !isPending);

  async function handleDelete() {
    await deleteRecord(rollCallCollection, rollCallId, (client) =>
      deleteRollCall(client, rollCallId)
    );
    navigation.goBack();
  }

  return (
    <Screen
      title="Roll call"
      headerActions={canDelete && <DeleteButton recordName="roll call" onDelete={handleDelete} />}>
      <RecordLoader result={result} recordName="roll call">
        {(rollCall) => <RollCallDetail rollCall={rollCall} onRefresh={result.refreshQuery} />}
      </RecordLoader>
    </Screen>
  );
}
