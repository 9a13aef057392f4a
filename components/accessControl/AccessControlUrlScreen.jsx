import { createAccessControlRefSchema } from '@gatebook/domain/accessControlFields';
import { z } from 'zod';

import { updateSite } from '../../api/sites';
import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../stores/useCommand';
import { useSession } from '../../stores/useSession';
import { useSiteWrite } from '../../stores/useSiteWrite';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import IconButton from '../common/IconButton';
import { URL_INPUT } from '../common/inputPresets';
import { useValidatedForm } from '../common/useValidatedForm';

const urlFormSchema = z.object({ accessControlRef: createAccessControlRefSchema(z) });

export default function AccessControlUrlScreen({ navigation }) {
  const { feedback } = useStores();
  const { site } = useSession();
  const sendSiteRequest = useSiteWrite();
  const saveChanges = (changes) =>
    sendSiteRequest((client) => updateSite(client, site.id, changes));

  const form = useValidatedForm({
    schema: urlFormSchema,
    defaultValues: { accessControlRef: site.accessControlRef ?? '' },
    onSubmit: saveChanges,
    onSuccess: () => navigation.goBack(),
  });

  const [deleteLink] = useCommand(async () => {
    const message = 'The access system will get no more check-ins or check-outs from this site.';
    if (!(await feedback.confirmDeletion('link', message))) return;
    await saveChanges({ accessControlRef: null });
    form.closeForm(navigation.goBack);
  });

  return (
    <FormScreen
      title="Access system URL"
      form={form}
      submitLabel="Save URL"
      headerActions={
        site.accessControlRef && (
          <IconButton icon="trash-outline" label="Delete link" onPress={deleteLink} />
        )
      }>
      <FormTextField name="accessControlRef" label="URL" autoFocus {...URL_INPUT} />
      <AppText variant="secondary">
        Get this from whoever runs your access system. Events hold visitor details, so use https://
        unless the system is on your own network.
      </AppText>
    </FormScreen>
  );
}
