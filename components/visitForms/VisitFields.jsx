import NewVisitorFields from './NewVisitorFields';
import ScheduleFields from './ScheduleFields';
import VehicleFields from './VehicleFields';
import VisitDetailFields from './VisitDetailFields';
import VisitorFields from './VisitorFields';
import Notice from '../common/Notice';
import SectionTitle from '../common/SectionTitle';

/**
 * The fields of the walk-in, booking and edit forms.
 *
 * @param {'new' | 'existing' | 'erased'} [props.visitorState]
 */
export default function VisitFields({ isBooking = false, visitorState = 'new' }) {
  return (
    <>
      <SectionTitle title="Visitor" />
      {visitorState === 'new' && <NewVisitorFields nextField="hostName" />}
      {visitorState === 'existing' && <VisitorFields nextField="hostName" />}
      {visitorState === 'erased' && (
        <Notice tone="grey" text="This visitor was erased. No name, contact or plate is saved." />
      )}
      <VisitDetailFields nextField={isBooking ? 'time' : undefined} />
      {isBooking && <ScheduleFields />}
      <VehicleFields />
    </>
  );
}
