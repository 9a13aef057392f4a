import { useSiteTime } from '../../stores/useSiteTime';
import { formatVehicle } from '../../utils/labels';
import { joinParts } from '../../utils/text';
import DetailPanel from '../common/DetailPanel';

export default function VisitFacts({ visit }) {
  const { formatTimestamp } = useSiteTime();
  const describeEvent = (timestamp, userName) =>
    timestamp && `${formatTimestamp(timestamp)} by ${userName}`;

  return (
    <>
      <DetailPanel
        rows={{
          Host: visit.hostName,
          Purpose: visit.purpose,
          Destination: visit.destination,
          Phone: visit.visitor.phone,
          Email: visit.visitor.email,
          Vehicle: formatVehicle(visit.vehicle),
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
        }}
      />
    </>
  );
}
