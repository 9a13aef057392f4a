import { createHostShape } from '@gatebook/domain/hostFields';
import { z } from 'zod';

import { createHost, deleteHost, updateHost } from '../../api/hosts';
import { hostCollection } from '../../caching/hostQueries';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import { useSession } from '../../hooks/useSession';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import { EMAIL_INPUT, NAME_INPUT } from '../common/inputPresets';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const hostFormSchema = z.object(createHostShape(z));

const FIELD_VIEWS = {
  fullName: { label: 'Full name' },
  destination: { label: 'Destination' },
  phone: { label: 'Phone' },
  email: { label: 'Email' },
};

function getHostFormValues(host) {
  return Object.fromEntries(Object.keys(FIELD_VIEWS).map((name) => [name, host[name] ?? '']));
}

/** Edits `route.params.host`, or creates a host when it is undefined. */
export default function HostFormScreen({ route }) {
  const host = useLiveRecord(hostCollection, route.params?.host);
  const { site } = useSession();
  const { saveRecord, deleteRecord } = useServerWrite();
  const id = useRecordId(host?.id);

  const form = useEditForm({
    schema: hostFormSchema,
    record: host,
    fieldViews: FIELD_VIEWS,
    getFormValues: getHostFormValues,
    onCreate: (fields) =>
      saveRecord(hostCollection, (client) =>
        createHost(client, { ...fields, id, siteId: site.id })
      ),
    onSave: (edit) => saveRecord(hostCollection, (client) => updateHost(client, id, edit)),
    onSuccess: useSuccessHandler('Host saved'),
  });

  const deletion = {
    recordName: 'host',
    confirmationMessage: 'Guards can no longer call or message them. Their visits keep the name.',
    onDelete: () => deleteRecord(hostCollection, id, (client) => deleteHost(client, id)),
  };

  return (
    <FormScreen
      title={host ? 'Edit host' : 'New host'}
      form={form}
      submitLabel="Save host"
      deletion={host && deletion}>
      <FormTextField
        name="fullName"
        label="Full name"
        isRequired
        nextField="destination"
        {...NAME_INPUT}
      />
      <FormTextField
        name="destination"
        label="Destination"
        placeholder="Such as Level 4"
        nextField="phone"
      />
      <FormTextField name="phone" label="Phone" inputMode="tel" nextField="email" />
      <FormTextField name="email" label="Email" {...EMAIL_INPUT} />
      <AppText variant="secondary">Every guard of this site can see these details.</AppText>
    </FormScreen>
  );
}
