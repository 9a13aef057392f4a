import { getVisitTimestamp } from '@gatebook/domain/visits';

import { getVisitBadge } from './visitBadge';
import { useSiteTime } from '../../stores/useSiteTime';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';

/** @param {boolean} [props.showsSchedule] Also shows the scheduled time of a checked-in visit. */
export default function VisitCard({ visit, showsSchedule = false, isSelected, onPress }) {
  const { today, getDate, formatDate, formatTime, formatTimestamp } = useSiteTime();
  const timestamp = getVisitTimestamp(visit);
  const date = getDate(timestamp);
  return (
    <RecordCard
      title={visit.visitor.fullName}
      subtitle={joinParts(
        `Host: ${visit.hostName}`,
        visit.checkInAt ? visit.destination : visit.purpose,
        showsSchedule &&
          visit.checkInAt &&
          visit.scheduledAt &&
          `Booked for ${formatTimestamp(visit.scheduledAt)}`
      )}
      badges={[getVisitBadge(visit)]}
      figure={formatTime(timestamp)}
      figureCaption={date === today ? undefined : formatDate(date)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
