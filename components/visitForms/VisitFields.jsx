import NewVisitorFields from './NewVisitorFields';
import ScheduleFields from './ScheduleFields';
import SuggestionChips from './SuggestionChips';
import VehicleFields from './VehicleFields';
import VisitorFields from './VisitorFields';
import { useFrequentValues } from './useFrequentValues';
import FormTextField from '../common/FormTextField';
import Notice from '../common/Notice';
import SectionTitle from '../common/SectionTitle';
import { NAME_INPUT } from '../common/inputPresets';

/**
 * The fields of the walk-in, booking and edit forms.
 *
 * @param {'new' | 'existing' | 'erased'} [props.visitorState]
 */
export default function VisitFields({ isBooking = false, visitorState = 'new' }) {
  const { hostNames, purposes, destinations } = useFrequentValues();
  return (
    <>
      <SectionTitle title="Visitor" />
      {visitorState === 'new' && <NewVisitorFields nextField="hostName" />}
      {visitorState === 'existing' && <VisitorFields nextField="hostName" />}
      {visitorState === 'erased' && (
        <Notice tone="grey" text="This visitor was erased. No name, contact or plate is saved." />
      )}
      <SectionTitle title="Visit" />
      <FormTextField name="hostName" label="Host" isRequired nextField="purpose" {...NAME_INPUT} />
      <SuggestionChips name="hostName" label="Frequent hosts" options={hostNames} />
      <FormTextField name="purpose" label="Purpose" isRequired nextField="destination" />
      <SuggestionChips
        name="purpose"
        label="Frequent purposes"
        options={purposes}
        isAlwaysVisible
      />
      <FormTextField
        name="destination"
        label="Destination"
        isRequired
        nextField={isBooking ? 'time' : undefined}
      />
      <SuggestionChips name="destination" label="Frequent destinations" options={destinations} />
      {isBooking && <ScheduleFields />}
      <VehicleFields />
    </>
  );
}
