import { isShiftOverMaximum } from '@gatebook/domain/timeEntries';
import { useNavigation } from '@react-navigation/native';

import { formatShiftDuration, getShiftBadge } from './timeClockText';
import { useSiteTime } from '../../hooks/useSiteTime';
import { formatTimestamp } from '../../utils/dates';
import RecordCard from '../common/RecordCard';

export default function ShiftCard({ shift, now }) {
  const navigation = useNavigation();
  const { timezone, getDate, formatDate, formatTime } = useSiteTime();
  const date = getDate(shift.startedAt);
  const startTime = formatTime(shift.startedAt);

  function openShift() {
    if (shift.isPending) navigation.navigate('PendingChanges');
    else navigation.navigate('TimeEntryDetail', { timeEntryId: shift.id });
  }

  return (
    <RecordCard
      title={formatDate(date)}
      subtitle={
        shift.endedAt
          ? `${startTime} – ${formatTimestamp(shift.endedAt, timezone, date)}`
          : `From ${startTime}`
      }
      badges={[getShiftBadge(shift, now)]}
      figure={shift.endedAt && !isShiftOverMaximum(shift) ? formatShiftDuration(shift) : null}
      onPress={openShift}
    />
  );
}
