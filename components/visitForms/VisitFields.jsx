import NewVisitorFields from './NewVisitorFields';
import ScheduleFields from './ScheduleFields';
import VehicleFields from './VehicleFields';
import VisitDetailFields from './VisitDetailFields';
import VisitorFields from './VisitorFields';
import VisitorLookup from './VisitorLookup';
import { PLATE_FIELD } from './returningVisitor';
import Columns from '../common/Columns';
import Notice from '../common/Notice';
import SectionTitle from '../common/SectionTitle';

/**
 * The fields of the walk-in, booking and edit forms.
 *
 * @param {boolean} [props.hasTwoColumns] The schedule then follows the visitor, for equal heights.
 * @param {'new' | 'existing' | 'erased'} [props.visitorState]
 * @param {boolean} [props.isNamePrefilled] Suggests visitors before the first input.
 * @param {(visit: object) => void} [props.onOpenVisit] Also suggests bookings and visits on site.
 */
export default function VisitFields({
  isBooking = false,
  hasBookingCode = false,
  hasTwoColumns = false,
  visitorState = 'new',
  isNamePrefilled,
  onOpenVisit,
}) {
  const visitorColumn = (
    <>
      <SectionTitle title="Visitor" />
      {visitorState === 'new' && (
        <NewVisitorFields
          nextField="hostName"
          isNamePrefilled={isNamePrefilled}
          onOpenVisit={onOpenVisit}
        />
      )}
      {visitorState === 'existing' && <VisitorFields nextField="hostName" />}
      {visitorState === 'erased' && (
        <Notice
          tone="grey"
          text="This visitor was erased. No name, contact, plate, note or new purpose is saved."
        />
      )}
      {isBooking && hasTwoColumns && (
        <>
          <SectionTitle title="Booking" />
          <ScheduleFields hasBookingCode={hasBookingCode} />
        </>
      )}
    </>
  );
  const visitColumn = (
    <>
      <VisitDetailFields nextField={isBooking ? 'time' : undefined} />
      {isBooking && !hasTwoColumns && <ScheduleFields hasBookingCode={hasBookingCode} />}
      <VehicleFields
        belowPlate={
          visitorState === 'new' && (
            <VisitorLookup fieldName={PLATE_FIELD} onOpenVisit={onOpenVisit} />
          )
        }
      />
    </>
  );

  return <Columns first={visitorColumn} second={visitColumn} isSideBySide={hasTwoColumns} />;
}
