import ScheduleFields from './ScheduleFields';
import SuggestionChips from './SuggestionChips';
import VehicleFields from './VehicleFields';
import VisitorFields from './VisitorFields';
import FormTextField from '../common/FormTextField';
import SectionTitle from '../common/SectionTitle';
import { NAME_INPUT } from '../common/inputPresets';

const COMMON_PURPOSES = ['Delivery', 'Meeting', 'Maintenance'];

/** The fields of the walk-in, booking and edit forms. */
export default function VisitFields({ isBooking = false }) {
  return (
    <>
      <SectionTitle title="Visitor" />
      <VisitorFields nextField="hostName" />
      <SectionTitle title="Visit" />
      <FormTextField name="hostName" label="Host" isRequired nextField="purpose" {...NAME_INPUT} />
      <FormTextField name="purpose" label="Purpose" isRequired nextField="destination" />
      <SuggestionChips name="purpose" label="Common purposes" options={COMMON_PURPOSES} />
      <FormTextField
        name="destination"
        label="Destination"
        isRequired
        nextField={isBooking ? 'time' : undefined}
      />
      {isBooking && <ScheduleFields />}
      <VehicleFields />
    </>
  );
}
