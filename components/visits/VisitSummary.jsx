import { NOT_NOTIFIED_MESSAGE } from '@gatebook/domain/accessControlFields';
import { calculateStayMinutes } from '@gatebook/domain/parking';

import { hasParking } from './parkingFee';
import { useNow, useSiteTime } from '../../hooks/useSiteTime';
import { formatDuration } from '../../utils/dates';
import { formatVehicle } from '../../utils/labels';
import { joinParts } from '../../utils/text';
import DetailPanel from '../common/DetailPanel';
import Notice from '../common/Notice';
import VisitWatchlistMatch from '../watchlist/VisitWatchlistMatch';

const ACCESS_CONTROL_LABELS = { pending: 'Being notified', notified: 'Notified' };

export default function VisitSummary({ visit }) {
  const { formatTimestamp } = useSiteTime();
  const now = useNow();
  const isStayWithoutParking = Boolean(visit.checkInAt) && !hasParking(visit);
  const describeEvent = (timestamp, userName) =>
    timestamp && `${formatTimestamp(timestamp)} by ${userName}`;
  // While a check-out is pending, `accessControlStatus` is still that of the check-in.
  const accessControlStatus =
    visit.isPending && visit.checkOutAt ? null : visit.accessControlStatus;

  return (
    <>
      <VisitWatchlistMatch visit={visit} />
      {Boolean(visit.correctedAt) && (
        <Notice
          tone="violet"
          icon="create-outline"
          text={`Corrected ${describeEvent(visit.correctedAt, visit.correctedByName)}: ${visit.correctionReason}`}
        />
      )}
      {accessControlStatus === 'failed' && <Notice text={NOT_NOTIFIED_MESSAGE} />}
      <DetailPanel
        rows={{
          Host: visit.hostName,
          Purpose: visit.purpose,
          Destination: visit.destination,
          Phone: visit.visitor.phone,
          Email: visit.visitor.email,
          Vehicle: formatVehicle(visit.vehicle),
          Parking: isStayWithoutParking && 'No vehicle, no fee',
        }}
      />
      <DetailPanel
        rows={{
          Booking: joinParts(
            visit.bookingCode,
            visit.scheduledAt && formatTimestamp(visit.scheduledAt)
          ),
          'Checked in': describeEvent(visit.checkInAt, visit.checkInByName),
          'Checked out': describeEvent(visit.checkOutAt, visit.checkOutByName),
          'Time on site':
            isStayWithoutParking &&
            formatDuration(calculateStayMinutes(visit.checkInAt, visit.checkOutAt ?? now)),
          'Access system': ACCESS_CONTROL_LABELS[accessControlStatus],
        }}
      />
    </>
  );
}
