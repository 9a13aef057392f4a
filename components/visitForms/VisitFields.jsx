import NewVisitorFields from './NewVisitorFields';
import ScheduleFields from './ScheduleFields';
import VehicleFields from './VehicleFields';
import VisitDetailFields from './VisitDetailFields';
import VisitorFields from './VisitorFields';
import VisitorLookup from './VisitorLookup';
import { PLATE_FIELD } from './returningVisitor';
import Notice from '../common/Notice';
import SectionTitle from '../common/SectionTitle';

/**
 * The fields of the walk-in, booking and edit forms.
 *
 * @param {'new' | 'existing' | 'erased'} [props.visitorState]
 * @param {boolean} [props.isNamePrefilled] Suggests visitors before the first input.
 * @param {(visit: object) => void} [props.onOpenVisit] Also suggests bookings and visits on site.
 */
export default function VisitFields({
  isBooking = false,
  visitorState = 'new',
  isNamePrefilled,
  onOpenVisit,
}) {
  return (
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
      <VisitDetailFields nextField={isBooking ? 'time' : undefined} />
      {isBooking && <ScheduleFields />}
      <VehicleFields
        belowPlate={
          visitorState === 'new' && (
            <VisitorLookup fieldName={PLATE_FIELD} onOpenVisit={onOpenVisit} />
          )
        }
      />
    </>
  );
}
