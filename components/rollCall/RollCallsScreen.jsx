import EvacuationCard from './EvacuationCard';
import { useEvacuationList } from './useEvacuations';
import { hasRollCall } from '../../caching/rollCallQueries';
import CreateFooter from '../common/CreateFooter';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

const EMPTY_STATE = { title: 'No roll calls yet', hint: 'Take one in an evacuation or a drill.' };

export default function RollCallsScreen({ navigation }) {
  const result = useEvacuationList();

  return (
    <Screen title="Roll calls">
      <RecordList
        result={result}
        emptyState={EMPTY_STATE}
        isRecordSelected={(evacuation, { rollCallId }) => hasRollCall(evacuation, rollCallId)}
        renderRecord={(evacuation) => (
          <EvacuationCard
            evacuation={evacuation}
            onPress={() =>
              navigation.navigate('RollCallDetail', { rollCallId: evacuation.rollCalls[0].id })
            }
          />
        )}
      />
      <CreateFooter
        label="New roll call"
        onPress={() => navigation.navigate('RollCall', { isNew: true })}
      />
    </Screen>
  );
}
