import { formatIncidentReference } from '@gatebook/domain/incidents';
import { createTextFields } from '@gatebook/domain/textFields';
import { z } from 'zod';

import { useStores } from '../../contexts/storesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { buildCloseIncidentAction } from '../../offline/incidentActions';
import AppText from '../common/AppText';
import DraftNotice from '../common/DraftNotice';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import RecordHeading from '../common/RecordHeading';
import { useDraftForm } from '../common/useDraftForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const closureFormSchema = z.object({ closingNote: createTextFields(z).optionalText });

function getClosureFormValues({ closingNote }) {
  return { closingNote: closingNote ?? '' };
}

export default function CloseIncidentScreen({ route }) {
  const { incident } = route.params;
  const { outbox } = useStores();
  const isOnline = useIsOnline();

  // The form waits for no response, so that the queue turns a rejected note into a comment.
  async function enqueueClosure(actionInput) {
    await outbox.enqueueAction(actionInput);
    return isOnline ? {} : { status: 'queued' };
  }

  const form = useDraftForm({
    formKey: `incidentClosure/${incident.id}`,
    label: 'closing note',
    schema: closureFormSchema,
    defaultValues: getClosureFormValues({}),
    getFormValues: getClosureFormValues,
    buildAction: ({ values }) => buildCloseIncidentAction(incident, values.closingNote),
    submitAction: enqueueClosure,
    onSuccess: useSuccessHandler('Incident closed'),
  });

  return (
    <FormScreen title="Close incident" form={form} submitLabel="Save and close">
      <DraftNotice form={form} />
      <RecordHeading title={formatIncidentReference(incident)} subtitle={incident.locationText} />
      <FormTextField name="closingNote" label="Closing note" multiline />
      <AppText variant="secondary">A closed incident cannot be edited or reopened.</AppText>
    </FormScreen>
  );
}
