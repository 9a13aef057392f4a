import ContactFields from './ContactFields';
import FormTextField from '../common/FormTextField';
import { NAME_INPUT } from '../common/inputPresets';

export default function VisitorFields({ nextField }) {
  return (
    <>
      <FormTextField
        name="visitor.fullName"
        label="Name"
        isRequired
        nextField="visitor.phone"
        {...NAME_INPUT}
      />
      <ContactFields />
      <FormTextField name="visitor.company" label="Company" nextField={nextField} {...NAME_INPUT} />
    </>
  );
}
