import { createAccessControlRefSchema } from '@gatebook/domain/accessControlFields';
import { buildEdit } from '@gatebook/domain/edits';
import { z } from 'zod';

import { updateSite } from '../../api/sites';
import { useSession } from '../../hooks/useSession';
import { useSiteWrite } from '../../hooks/useSiteWrite';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import { URL_INPUT } from '../common/inputPresets';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const urlFormSchema = z.object({
  accessControlRef: createAccessControlRefSchema(z).refine(Boolean, 'Enter the URL'),
});

export default function AccessControlUrlScreen() {
  const { site } = useSession();
  const sendSiteRequest = useSiteWrite();
  const saveEdit = (edit) => sendSiteRequest((client) => updateSite(client, site.id, edit));

  const form = useEditForm({
    schema: urlFormSchema,
    record: site,
    fieldViews: { accessControlRef: { label: 'URL' } },
    getFormValues: ({ accessControlRef }) => ({ accessControlRef: accessControlRef ?? '' }),
    onSave: saveEdit,
    onSuccess: useSuccessHandler('URL saved'),
  });

  const deletion = {
    recordName: 'link',
    confirmationMessage:
      'The access system will get no more check-ins or check-outs from this site.',
    onDelete: () =>
      saveEdit(buildEdit(form.getSeenRecord(), { accessControlRef: null }, ['accessControlRef'])),
  };

  return (
    <FormScreen
      title="Access system URL"
      form={form}
      submitLabel="Save URL"
      deletion={site.accessControlRef && deletion}>
      <FormTextField name="accessControlRef" label="URL" isRequired autoFocus {...URL_INPUT} />
      <AppText variant="secondary">
        Get this from whoever runs your access system. Events hold visitor details, so use https://
        unless the system is on your own network.
      </AppText>
    </FormScreen>
  );
}
