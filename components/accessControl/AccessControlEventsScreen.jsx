import {
  ACCESS_CONTROL_EVENTS,
  createAccessControlEventsSchema,
} from '@gatebook/domain/accessControlFields';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { EVENT_LABELS, formatEvents, getLinkEvents } from './linkEvents';
import { updateSite } from '../../api/sites';
import { useSession } from '../../hooks/useSession';
import { useSiteWrite } from '../../hooks/useSiteWrite';
import AppText from '../common/AppText';
import CheckboxRow from '../common/CheckboxRow';
import FieldError from '../common/FieldError';
import FormScreen from '../common/FormScreen';
import Panel from '../common/Panel';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const eventsFormSchema = z.object({ accessControlEvents: createAccessControlEventsSchema(z) });

export default function AccessControlEventsScreen() {
  const { site } = useSession();
  const sendSiteRequest = useSiteWrite();

  const form = useEditForm({
    schema: eventsFormSchema,
    record: site,
    fieldViews: { accessControlEvents: { label: 'Events', format: formatEvents } },
    getFormValues: (record) => ({ accessControlEvents: getLinkEvents(record) }),
    onSave: (edit) => sendSiteRequest((client) => updateSite(client, site.id, edit)),
    onSuccess: useSuccessHandler('Events saved'),
  });
  const { field, fieldState } = useController({
    control: form.methods.control,
    name: 'accessControlEvents',
  });

  function toggleEvent(toggledType) {
    const isSelected = (type) => field.value.includes(type) !== (type === toggledType);
    field.onChange(ACCESS_CONTROL_EVENTS.filter(isSelected));
  }

  return (
    <FormScreen title="Events to send" form={form} submitLabel="Save events">
      <Panel>
        {ACCESS_CONTROL_EVENTS.map((type) => (
          <CheckboxRow
            key={type}
            label={EVENT_LABELS[type]}
            isChecked={field.value.includes(type)}
            onChange={() => toggleEvent(type)}
          />
        ))}
      </Panel>
      <FieldError message={fieldState.error?.message} />
      <AppText variant="secondary">
        Alerts reach your control room this way even when nobody has Gatebook open. Ask whoever runs
        the receiving system before you add them. They hold staff names and positions.
      </AppText>
    </FormScreen>
  );
}
