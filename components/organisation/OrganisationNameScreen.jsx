import { createOrganisationShape } from '@gatebook/domain/organisation';
import { z } from 'zod';

import { getOrganisation, updateOrganisation } from '../../api/organisation';
import { organisationCollection } from '../../caching/organisationQueries';
import { usePolledRecord } from '../../hooks/usePolledRecord';
import { useServerWrite } from '../../hooks/useServerWrite';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const organisationFormSchema = z.object(createOrganisationShape(z));

export default function OrganisationNameScreen({ route }) {
  const { saveRecord } = useServerWrite();
  const form = useEditForm({
    schema: organisationFormSchema,
    record: usePolledRecord(organisationCollection, route.params.organisation, getOrganisation),
    fieldViews: { name: { label: 'Name' } },
    getFormValues: ({ name }) => ({ name: name ?? '' }),
    onSave: (edit) =>
      saveRecord(organisationCollection, (client) => updateOrganisation(client, edit)),
    onSuccess: useSuccessHandler('Name saved'),
  });

  return (
    <FormScreen title="Organisation name" form={form} submitLabel="Save name">
      <FormTextField name="name" label="Name on reports" autoCapitalize="words" />
    </FormScreen>
  );
}
