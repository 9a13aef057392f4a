import FieldRow from '../common/FieldRow';
import FormDateField from '../common/FormDateField';
import FormTextField from '../common/FormTextField';
import FormWeekdaysField from '../common/FormWeekdaysField';
import SectionTitle from '../common/SectionTitle';
import { NAME_INPUT, TIME_INPUT } from '../common/inputPresets';

/** @param {boolean} [props.hasOtherNames] Adds the list of people who get the same pass. */
export default function ValidityFields({ hasOtherNames = false }) {
  return (
    <>
      <SectionTitle title="Pass" />
      <FieldRow>
        <FormDateField name="firstDate" label="First day" isRequired />
        <FormDateField name="lastDate" label="Last day" isRequired />
      </FieldRow>
      <FormWeekdaysField />
      <FormTextField
        name="arrivalTime"
        label="Arrival time"
        placeholder="hh:mm"
        nextField="gateNote"
        {...TIME_INPUT}
      />
      <FormTextField name="gateNote" label="Note for the gate" multiline />
      <FormTextField
        name="groupName"
        label="Group"
        placeholder="For a crew that comes together"
        nextField={hasOtherNames ? 'otherNames' : undefined}
      />
      {hasOtherNames && (
        <FormTextField
          name="otherNames"
          label="Others in the group"
          placeholder="One name on each line. Everyone gets their own pass."
          multiline
          {...NAME_INPUT}
        />
      )}
    </>
  );
}
