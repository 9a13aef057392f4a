import { useController } from 'react-hook-form';

import CheckboxRow from '../common/CheckboxRow';
import FormTextField from '../common/FormTextField';
import Panel from '../common/Panel';
import SectionTitle from '../common/SectionTitle';

/** The inputs of the form's `emergencyNumbers[index]`. */
export default function EmergencyNumberFields({ index, onRemove }) {
  const path = `emergencyNumbers.${index}`;
  const { field } = useController({ name: `${path}.acceptsTextMessages` });

  return (
    <>
      <SectionTitle title={`Number ${index + 1}`} action={{ label: 'Remove', onPress: onRemove }} />
      <FormTextField
        name={`${path}.name`}
        label="Who answers"
        isRequired
        nextField={`${path}.phone`}
      />
      <FormTextField name={`${path}.phone`} label="Phone" isRequired inputMode="tel" />
      <Panel>
        <CheckboxRow
          label="Receives text messages"
          isChecked={field.value}
          onChange={field.onChange}
        />
      </Panel>
    </>
  );
}
