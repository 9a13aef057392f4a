import { useMemo } from 'react';

import { formatSafeCount, getRollCallBadge } from './rollCallLabels';
import { createRollCallListQuery } from '../../caching/rollCallQueries';
import { useQuery } from '../../stores/useQuery';
import { useSession } from '../../stores/useSession';
import { useSiteTime } from '../../stores/useSiteTime';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

export default function RollCallsScreen({ navigation }) {
  const { site } = useSession();
  const { getDate, formatDate, formatTime } = useSiteTime();
  const result = useQuery(useMemo(() => createRollCallListQuery(site), [site]));

  return (
    <Screen title="Roll calls">
      <RecordList
        result={result}
        emptyState={{
          title: 'No roll calls yet',
          hint: 'Take one in an evacuation or a drill.',
          action: { label: 'Start a roll call', onPress: () => navigation.navigate('RollCall') },
        }}
        renderRecord={(rollCall) => (
          <RecordCard
            title={formatSafeCount(rollCall)}
            subtitle={rollCall.guardName}
            badges={[getRollCallBadge(rollCall)]}
            figure={formatTime(rollCall.startedAt)}
            figureCaption={formatDate(getDate(rollCall.startedAt))}
            onPress={() => navigation.navigate('RollCallDetail', { rollCallId: rollCall.id })}
          />
        )}
      />
    </Screen>
  );
}
