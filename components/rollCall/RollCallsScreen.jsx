import { useMemo } from 'react';

import { formatSafeCount, getRollCallBadge } from './rollCallLabels';
import { createRollCallListQuery } from '../../caching/rollCallQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import CreateFooter from '../common/CreateFooter';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import { getTimeFigureProps } from '../common/timeFigure';

export default function RollCallsScreen({ navigation }) {
  const { site } = useSession();
  const siteTime = useSiteTime();
  const result = useQuery(useMemo(() => createRollCallListQuery(site), [site]));

  return (
    <Screen title="Roll calls">
      <RecordList
        result={result}
        emptyState={{
          title: 'No roll calls yet',
          hint: 'Take one in an evacuation or a drill.',
        }}
        renderRecord={(rollCall) => (
          <RecordCard
            title={formatSafeCount(rollCall)}
            subtitle={rollCall.guardName}
            badges={[getRollCallBadge(rollCall)]}
            {...getTimeFigureProps(rollCall.startedAt, siteTime)}
            onPress={() => navigation.navigate('RollCallDetail', { rollCallId: rollCall.id })}
          />
        )}
      />
      <CreateFooter label="New roll call" onPress={() => navigation.navigate('RollCall')} />
    </Screen>
  );
}
