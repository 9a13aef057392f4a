import { VISIT_FLAG_LABELS } from '@gatebook/domain/visits';
import { useNavigation } from '@react-navigation/native';

import { getArrivalBadge } from './visitBadge';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import FlagNotices from '../review/FlagNotices';

// The link to the booking and ParkingFeeCard show these.
const FLAGS_WITHOUT_NOTICE = ['booking_cancelled', 'fee_mismatch'];

/** The flags of `visit`, and the link between a booking and the visit that recorded its arrival. */
export default function VisitObservations({ visit }) {
  const navigation = useNavigation();
  const { flags = [], bookingId, arrivalVisitId } = visit;
  const hasBooking = Boolean(bookingId) && !flags.includes('booking_deleted');
  const bookingTitle = flags.includes('booking_cancelled')
    ? VISIT_FLAG_LABELS.booking_cancelled
    : 'Came again on the same booking';

  function renderLink(title, hint, visitId) {
    return (
      <Panel>
        <MenuRow
          title={title}
          hint={hint}
          icon="log-in-outline"
          tone="amber"
          onPress={() => navigation.push('VisitDetail', { visitId })}
        />
      </Panel>
    );
  }

  return (
    <>
      {hasBooking && renderLink(bookingTitle, 'Open the booking', bookingId)}
      {arrivalVisitId && renderLink(getArrivalBadge(visit).label, 'Open the visit', arrivalVisitId)}
      <FlagNotices flags={flags.filter((flag) => !FLAGS_WITHOUT_NOTICE.includes(flag))} />
    </>
  );
}
