import FormDateTimeFields from '../common/FormDateTimeFields';
import FormTextField from '../common/FormTextField';
import { CODE_INPUT } from '../common/inputPresets';

export default function ScheduleFields({ hasBookingCode }) {
  return (
    <>
      <FormDateTimeFields timeName="time" nextField="bookingCode" />
      <FormTextField
        name="bookingCode"
        label="Booking code"
        isRequired={hasBookingCode}
        placeholder={hasBookingCode ? undefined : 'Generated if left empty'}
        {...CODE_INPUT}
      />
      <FormTextField name="gateNote" label="Note for the gate" multiline />
    </>
  );
}
