import { hasRole } from '@gatebook/domain/roles';
import { useNavigation } from '@react-navigation/native';

import { useVisitorErasure } from './useVisitorErasure';
import * as visitorsApi from '../../api/visitors';
import { visitorCollection } from '../../caching/visitorQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../stores/useCommand';
import { useServerWrite } from '../../stores/useServerWrite';
import { useSession } from '../../stores/useSession';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

export default function VisitorMenu({ visitor, hasVisits }) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const { user } = useSession();
  const { deleteRecord } = useServerWrite();
  const [eraseVisitor] = useCommand(useVisitorErasure(visitor));

  const [deleteVisitor] = useCommand(async () => {
    if (!(await feedback.confirmDeletion('visitor'))) return;
    await deleteRecord(visitorCollection, visitor.id, (client) =>
      visitorsApi.deleteVisitor(client, visitor.id)
    );
    feedback.showMessage('Visitor deleted');
    navigation.goBack();
  });

  return (
    <Panel>
      <MenuRow
        title="Edit visitor"
        icon="create-outline"
        onPress={() => navigation.navigate('EditVisitor', { visitor })}
      />
      {hasRole(user, 'admin') && (
        <MenuRow
          title="Erase visitor"
          hint="Removes their personal details"
          icon="eye-off-outline"
          tone="red"
          onPress={eraseVisitor}
        />
      )}
      {!hasVisits && (
        <MenuRow title="Delete visitor" icon="trash-outline" tone="red" onPress={deleteVisitor} />
      )}
    </Panel>
  );
}
