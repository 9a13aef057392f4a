import ContactFields from './ContactFields';
import FormTextField from '../common/FormTextField';
import { NAME_INPUT } from '../common/inputPresets';

/**
 * @param {React.ReactNode} [props.belowName]
 * @param {React.ReactNode} [props.belowContact]
 */
export default function VisitorFields({ nextField, autoFocus, belowName, belowContact }) {
  return (
    <>
      <FormTextField
        name="visitor.fullName"
        label="Name"
        isRequired
        autoFocus={autoFocus}
        nextField="visitor.phone"
        {...NAME_INPUT}
      />
      {belowName}
      <ContactFields />
      {belowContact}
      <FormTextField name="visitor.company" label="Company" nextField={nextField} {...NAME_INPUT} />
    </>
  );
}
