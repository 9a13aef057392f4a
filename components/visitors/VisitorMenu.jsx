import { hasRole } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';

import { useVisitorErasure } from './useVisitorErasure';
import * as visitorsApi from '../../api/visitors';
import { visitorCollection } from '../../caching/visitorQueries';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import DeleteRow from '../common/DeleteRow';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

export default function VisitorMenu({ visitor, hasVisits }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { deleteRecord } = useServerWrite();
  const [eraseVisitor] = useCommand(useVisitorErasure(visitor));

  async function deleteVisitor() {
    await deleteRecord(visitorCollection, visitor.id, (client) =>
      visitorsApi.deleteVisitor(client, visitor.id)
    );
    navigation.goBack();
  }

  return (
    <Panel>
      <MenuRow
        title="Edit visitor"
        icon="create-outline"
        onPress={() => navigation.navigate('VisitorForm', { visitor })}
      />
      {hasRole(user, 'supervisor') && (
        <MenuRow
          title="Merge a duplicate"
          hint="For another record of the same person"
          icon="git-merge-outline"
          tone="violet"
          onPress={() => navigation.navigate('MergeVisitors', { visitor })}
        />
      )}
      {hasRole(user, 'admin') && (
        <MenuRow
          title="Erase visitor"
          hint="Removes their personal details"
          icon="eye-off-outline"
          tone="red"
          isCommand
          onPress={eraseVisitor}
        />
      )}
      {!hasVisits && <DeleteRow recordName="visitor" onDelete={deleteVisitor} />}
    </Panel>
  );
}
