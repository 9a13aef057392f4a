import { hasRole } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';

import * as visitorsApi from '../../api/visitors';
import { visitorCollection } from '../../caching/visitorQueries';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import DeleteRow from '../common/DeleteRow';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

export default function VisitorMenu({ visitor, hasVisits }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { deleteRecord } = useServerWrite();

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
          title="Export their data"
          hint="For a request to see what is kept"
          icon="download-outline"
          tone="green"
          onPress={() => navigation.navigate('ExportVisitor', { visitorId: visitor.id })}
        />
      )}
      {hasRole(user, 'admin') && (
        <MenuRow
          title="Erase visitor"
          hint="Removes their personal details"
          icon="eye-off-outline"
          tone="red"
          onPress={() => navigation.navigate('EraseVisitor', { visitorId: visitor.id })}
        />
      )}
      {!hasVisits && <DeleteRow recordName="visitor" onDelete={deleteVisitor} />}
    </Panel>
  );
}
