import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { MISSING_OUT_BADGE, ON_SHIFT_BADGE, OVER_MAXIMUM_BADGE } from './timeClockText';
import { createShiftTotalsQuery } from '../../caching/shiftQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { formatDuration } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import RecordCard from '../common/RecordCard';
import RecordList from '../common/RecordList';

export default function ShiftTotalList({ range, header }) {
  const navigation = useNavigation();
  const { site } = useSession();
  return (
    <RecordList
      result={useQuery(useMemo(() => createShiftTotalsQuery(site, range), [site, range]))}
      header={header}
      isRecordSelected={(total, { userId }) => total.userId === userId}
      renderRecord={({ userId, userName, ...total }) => (
        <RecordCard
          title={userName}
          subtitle={formatCount(total.shiftCount, 'shift')}
          badges={[
            total.hasOpenShift && ON_SHIFT_BADGE,
            total.missingOutCount > 0 && MISSING_OUT_BADGE,
            total.overMaximumCount > 0 && OVER_MAXIMUM_BADGE,
          ].filter(Boolean)}
          figure={formatDuration(total.workedMinutes)}
          onPress={() => navigation.navigate('Shifts', { userId, userName, range })}
        />
      )}
      emptyState={{ title: 'No shifts', hint: 'Choose other dates to see earlier hours.' }}
    />
  );
}
