import EvacuationCard from './EvacuationCard';
import { useEvacuationList } from './useEvacuations';
import { mergeEvacuations } from '../../api/evacuations';
import { rollCallCollection } from '../../caching/rollCallQueries';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSiteTime } from '../../hooks/useSiteTime';
import Notice from '../common/Notice';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

const EMPTY_STATE = {
  title: 'No other roll call',
  hint: 'One taken without signal appears here once it is sent.',
};

export default function MergeRollCallsScreen({ navigation, route }) {
  const { evacuationId } = route.params;
  const { feedback } = useStores();
  const { saveRecord } = useServerWrite();
  const { formatTimestamp } = useSiteTime();
  const result = useEvacuationList();

  const [requestMerge] = useCommand(async ({ id, startedAt }) => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Merge these roll calls?',
      message: `The other one started ${formatTimestamp(startedAt)}. Anyone marked safe in either will count as safe.`,
      confirmLabel: 'Merge',
    });
    if (!isConfirmed) return;
    await saveRecord(rollCallCollection, (client) => mergeEvacuations(client, evacuationId, id));
    feedback.showMessage('Roll calls merged');
    navigation.goBack();
  });

  return (
    <Screen title="Merge roll calls">
      <RecordList
        result={{ ...result, items: result.items.filter(({ id }) => id !== evacuationId) }}
        emptyState={EMPTY_STATE}
        header={<Notice tone="grey" text="Choose a roll call from the same evacuation." />}
        renderRecord={(evacuation) => (
          <EvacuationCard evacuation={evacuation} onPress={() => requestMerge(evacuation)} />
        )}
      />
    </Screen>
  );
}
