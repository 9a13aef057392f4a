import ScheduledPatrolDetail from './ScheduledPatrolDetail';
import { useScheduledPatrolList } from './useScheduledPatrols';
import RecordLoader from '../common/RecordLoader';
import Screen from '../common/Screen';

export default function ScheduledPatrolDetailScreen({ route }) {
  const { id, date } = route.params.scheduledPatrol;
  const { items, now, ...result } = useScheduledPatrolList({ from: date, to: date });
  const matchingItems = items.filter((item) => item.id === id);
  return (
    <Screen title="Round">
      <RecordLoader result={{ ...result, items: matchingItems }} recordName="round">
        {(scheduledPatrol) => (
          <ScheduledPatrolDetail
            scheduledPatrol={scheduledPatrol}
            now={now}
            onRefresh={result.refreshQuery}
          />
        )}
      </RecordLoader>
    </Screen>
  );
}
