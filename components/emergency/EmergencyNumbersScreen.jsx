import { MAX_EMERGENCY_NUMBER_COUNT } from '@gatebook/domain/limits';
import { createEmergencyNumbersSchema } from '@gatebook/domain/siteFields';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';

import EmergencyNumberFields from './EmergencyNumberFields';
import { updateSite } from '../../api/sites';
import { useSession } from '../../hooks/useSession';
import { useSiteWrite } from '../../hooks/useSiteWrite';
import { joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const numbersFormSchema = z.object({ emergencyNumbers: createEmergencyNumbersSchema(z) });

const EMPTY_NUMBER = { name: '', phone: '', acceptsTextMessages: false };

function formatNumbers(numbers) {
  return numbers.map(({ name, phone }) => joinParts(name, phone)).join('\n') || 'None';
}

export default function EmergencyNumbersScreen() {
  const { site } = useSession();
  const sendSiteRequest = useSiteWrite();

  const form = useEditForm({
    schema: numbersFormSchema,
    record: site,
    fieldViews: { emergencyNumbers: { label: 'Emergency numbers', format: formatNumbers } },
    getFormValues: ({ emergencyNumbers = [] }) => ({ emergencyNumbers }),
    onSave: (edit) => sendSiteRequest((client) => updateSite(client, site.id, edit)),
    onSuccess: useSuccessHandler('Emergency numbers saved'),
  });
  const { fields, append, remove } = useFieldArray({
    control: form.methods.control,
    name: 'emergencyNumbers',
  });

  return (
    <FormScreen title="Emergency numbers" form={form} submitLabel="Save numbers">
      <AppText variant="secondary">
        After an SOS, the guard is offered a call to the first number, and a text message to those
        that receive them.
      </AppText>
      {fields.map(({ id }, index) => (
        <EmergencyNumberFields key={id} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_EMERGENCY_NUMBER_COUNT && (
        <ActionButton
          label="Add a number"
          icon="add"
          variant="secondary"
          onPress={() => append(EMPTY_NUMBER)}
        />
      )}
    </FormScreen>
  );
}
