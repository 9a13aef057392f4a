import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import * as visitorsApi from '../../api/visitors';
import { visitorCollection } from '../../caching/visitorQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../stores/useCommand';
import { useServerWrite } from '../../stores/useServerWrite';
import { useSiteTime } from '../../stores/useSiteTime';
import { spacing } from '../../theme';
import DetailPanel from '../common/DetailPanel';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import RecordHeading from '../common/RecordHeading';
import SectionTitle from '../common/SectionTitle';

export default function VisitorSummary({ visitor, hasVisits }) {
  const navigation = useNavigation();
  const { feedback } = useStores();
  const { formatTimestamp } = useSiteTime();
  const { deleteRecord } = useServerWrite();

  const [deleteVisitor] = useCommand(async () => {
    if (!(await feedback.confirmDeletion('visitor'))) return;
    await deleteRecord(visitorCollection, visitor.id, (client) =>
      visitorsApi.deleteVisitor(client, visitor.id)
    );
    feedback.showMessage('Visitor deleted');
    navigation.goBack();
  });

  return (
    <View style={styles.summary}>
      <RecordHeading title={visitor.fullName} subtitle={visitor.company} />
      <DetailPanel
        rows={{
          Phone: visitor.phone,
          Email: visitor.email,
          Added: formatTimestamp(visitor.createdAt),
        }}
      />
      <Panel>
        <MenuRow
          title="Edit visitor"
          icon="create-outline"
          onPress={() => navigation.navigate('EditVisitor', { visitor })}
        />
        {!hasVisits && (
          <MenuRow title="Delete visitor" icon="trash-outline" tone="red" onPress={deleteVisitor} />
        )}
      </Panel>
      <SectionTitle title="Visits" />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap },
});
