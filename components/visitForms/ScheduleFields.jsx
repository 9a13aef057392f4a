import { colors } from '../../theme';
import FieldRow from '../common/FieldRow';
import FormDateField from '../common/FormDateField';
import FormTextField from '../common/FormTextField';
import { CODE_INPUT, TIME_INPUT } from '../common/inputPresets';

export default function ScheduleFields() {
  return (
    <>
      <FieldRow>
        <FormDateField name="date" label="Date" isRequired />
        <FormTextField
          name="time"
          label="Time"
          isRequired
          nextField="bookingCode"
          {...TIME_INPUT}
        />
      </FieldRow>
      <FormTextField
        name="bookingCode"
        label="Booking code"
        placeholder="Generated if left empty"
        placeholderTextColor={colors.muted}
        {...CODE_INPUT}
      />
    </>
  );
}
