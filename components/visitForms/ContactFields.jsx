import { useImperativeHandle } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import FieldError from '../common/FieldError';
import FieldRow from '../common/FieldRow';
import FormTextField from '../common/FormTextField';
import { EMAIL_INPUT } from '../common/inputPresets';

export default function ContactFields() {
  const { setFocus, clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name: 'contact' });
  const { ref: contactRef } = field;
  useImperativeHandle(contactRef, () => ({ focus: () => setFocus('visitor.phone') }), [setFocus]);
  const sharedProps = { isInvalid: fieldState.invalid, onChange: () => clearErrors('contact') };

  return (
    <View>
      <FieldRow minFieldWidth={150}>
        <FormTextField
          name="visitor.phone"
          label="Phone"
          inputMode="tel"
          nextField="visitor.email"
          {...sharedProps}
        />
        <FormTextField
          name="visitor.email"
          label="Email"
          nextField="visitor.company"
          {...EMAIL_INPUT}
          {...sharedProps}
        />
      </FieldRow>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
