import { createTextFields } from '@gatebook/domain/textFields';
import { useState } from 'react';
import { z } from 'zod';

import { useStores } from '../../contexts/storesContext';
import ChoiceChips from '../common/ChoiceChips';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import { useValidatedForm } from '../common/useValidatedForm';

const textFields = createTextFields(z);
const personSchema = z.object({
  fullName: textFields.requireLine('Enter the name'),
  company: textFields.optionalLine,
});

const STATUS_LABELS = { safe: 'Safe here', missing: 'Reported missing' };

export default function UnlistedPersonScreen({ navigation }) {
  const { rollCalls } = useStores();
  const [status, setStatus] = useState('safe');
  const form = useValidatedForm({
    schema: personSchema,
    defaultValues: { fullName: '', company: '' },
    onSubmit: (values) => rollCalls.addUnlistedPerson({ ...values, isSafe: status === 'safe' }),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen title="Add someone" form={form} submitLabel={`Add as ${status}`}>
      <FormTextField
        name="fullName"
        label="Name"
        isRequired
        autoFocus
        autoCapitalize="words"
        nextField="company"
      />
      <FormTextField name="company" label="Company" autoCapitalize="words" />
      <ChoiceChips label="Status" options={STATUS_LABELS} value={status} onChange={setStatus} />
    </FormScreen>
  );
}
