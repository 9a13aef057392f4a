import SuggestionChips from './SuggestionChips';
import { useFrequentValues } from './useFrequentValues';
import FormTextField from '../common/FormTextField';
import SectionTitle from '../common/SectionTitle';
import { NAME_INPUT } from '../common/inputPresets';
import HostChips from '../hosts/HostChips';

/** The host, purpose and destination of a visit or a multi-day pass. */
export default function VisitDetailFields({ nextField }) {
  const { hostNames, purposes, destinations } = useFrequentValues();
  return (
    <>
      <SectionTitle title="Visit" />
      <FormTextField name="hostName" label="Host" isRequired nextField="purpose" {...NAME_INPUT} />
      <HostChips frequentNames={hostNames} />
      <FormTextField name="purpose" label="Purpose" isRequired nextField="destination" />
      <SuggestionChips
        name="purpose"
        label="Frequent purposes"
        options={purposes}
        isAlwaysVisible
      />
      <FormTextField name="destination" label="Destination" isRequired nextField={nextField} />
      <SuggestionChips name="destination" label="Frequent destinations" options={destinations} />
    </>
  );
}
