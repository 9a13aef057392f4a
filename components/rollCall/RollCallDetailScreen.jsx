import RollCallDetail from './RollCallDetail';
import { useEvacuation } from './useEvacuations';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';

/** Shows the evacuation of `rollCallId`. The evacuation's own ID changes with a merge. */
export default function RollCallDetailScreen({ route }) {
  const result = useEvacuation(route.params.rollCallId);

  return (
    <Screen title="Roll call">
      <RecordLoader result={result} recordName="roll call">
        {(evacuation) => <RollCallDetail evacuation={evacuation} onRefresh={result.refreshQuery} />}
      </RecordLoader>
    </Screen>
  );
}
