import { getVisitTimestamp } from '@gatebook/domain/visits';

import { getArrivalBadge, getVisitBadge } from './visitBadge';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import RecordCard from '../common/RecordCard';
import { getTimeFigureProps } from '../common/timeFigure';

/** @param {boolean} [props.showsSchedule] Also shows the scheduled time of a checked-in visit. */
export default function VisitCard({ visit, showsSchedule = false, onPress }) {
  const siteTime = useSiteTime();
  const hasScheduleText = showsSchedule && visit.checkInAt && visit.scheduledAt;
  const purposeOrDestination = visit.checkInAt ? visit.destination : visit.purpose;
  // A search can find a booking by its company or plate.
  const hasCaption = visit.status === 'on_site' || (showsSchedule && visit.status === 'expected');
  const arrivalBadges = visit.arrivalVisitId ? [getArrivalBadge(visit)] : [];
  return (
    <RecordCard
      title={visit.visitor.fullName}
      subtitle={joinParts(
        `Host: ${visit.hostName}`,
        hasScheduleText
          ? `Booked for ${siteTime.formatTimestamp(visit.scheduledAt)}`
          : purposeOrDestination
      )}
      caption={hasCaption && joinParts(visit.visitor.company, visit.vehicle?.plate)}
      badges={[getVisitBadge(visit), ...arrivalBadges]}
      {...getTimeFigureProps(visit.checkOutAt ?? getVisitTimestamp(visit), siteTime)}
      onPress={onPress}
    />
  );
}
