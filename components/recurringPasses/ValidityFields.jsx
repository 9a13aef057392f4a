import FieldRow from '../common/FieldRow';
import FormDateField from '../common/FormDateField';
import FormTextField from '../common/FormTextField';
import FormWeekdaysField from '../common/FormWeekdaysField';
import SectionTitle from '../common/SectionTitle';

export default function ValidityFields() {
  return (
    <>
      <SectionTitle title="Pass" />
      <FieldRow>
        <FormDateField name="firstDate" label="First day" isRequired />
        <FormDateField name="lastDate" label="Last day" isRequired />
      </FieldRow>
      <FormWeekdaysField />
      <FormTextField
        name="groupName"
        label="Group"
        placeholder="For a crew that comes together"
        nextField="gateNote"
      />
      <FormTextField name="gateNote" label="Note for the gate" />
    </>
  );
}
