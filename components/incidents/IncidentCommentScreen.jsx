import { createCommentShape, formatIncidentReference } from '@gatebook/domain/incidents';
import { z } from 'zod';

import { useRecordId } from '../../hooks/useRecordId';
import { buildAddCommentAction } from '../../offline/incidentActions';
import AppText from '../common/AppText';
import DraftNotice from '../common/DraftNotice';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import RecordHeading from '../common/RecordHeading';
import { useDraftForm } from '../common/useDraftForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const commentFormSchema = z.object(createCommentShape(z));

function getCommentFormValues({ text = '' }) {
  return { text };
}

export default function IncidentCommentScreen({ route }) {
  const { incident } = route.params;
  const handleCommentAdded = useSuccessHandler('Comment added');
  const handleNoteAdded = useSuccessHandler(
    'The incident was deleted. Your comment is in the site log.'
  );

  const form = useDraftForm({
    formKey: `incidentComment/${incident.id}`,
    label: 'comment',
    context: { commentId: useRecordId() },
    schema: commentFormSchema,
    defaultValues: getCommentFormValues({}),
    getFormValues: getCommentFormValues,
    buildAction: ({ values, context }) =>
      buildAddCommentAction(incident, { ...values, id: context.commentId }),
    onSuccess: (result) =>
      result.status === 'sent' && !result.record
        ? handleNoteAdded(result)
        : handleCommentAdded(result),
  });

  return (
    <FormScreen title="Add comment" form={form} submitLabel="Save comment">
      <DraftNotice form={form} />
      <RecordHeading title={formatIncidentReference(incident)} subtitle={incident.locationText} />
      <FormTextField name="text" label="Comment" isRequired multiline autoFocus />
      <AppText variant="secondary">
        It joins the timeline with your name and the time, and cannot be changed.
      </AppText>
    </FormScreen>
  );
}
