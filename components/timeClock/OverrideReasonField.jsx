import FormTextField from '../common/FormTextField';

export default function OverrideReasonField() {
  return (
    <FormTextField
      name="overrideReason"
      label="Override reason"
      isRequired
      placeholder="Tell your supervisor why"
    />
  );
}
